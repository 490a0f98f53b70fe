import type { ArticleDraft } from '../../domain/article';

const en = `To get money back on an unreserved ticket, hand it in within 3 hours of issue.

## What is deducted

**₹30** is deducted from an unreserved second-class ticket.

A second-class MMTS single costs less than that, so it brings **nothing back**.

## Ask at the counter

The 3-hour limit is a rule from 2013. Ask at the counter whether it still applies.`;

const hi = `अनारक्षित टिकट का पैसा वापस पाने के लिए उसे जारी होने के 3 घंटे के भीतर लौटाएँ।

## कितना कटता है

द्वितीय श्रेणी के अनारक्षित टिकट पर **₹30** कटते हैं।

MMTS का द्वितीय श्रेणी का एकतरफा टिकट इससे सस्ता है, इसलिए उस पर **कुछ वापस नहीं** मिलता।

## काउंटर पर पूछ लें

3 घंटे की सीमा 2013 का नियम है। काउंटर पर पूछ लें कि यह अब भी लागू है या नहीं।`;

const te = `అన్‌రిజర్వ్‌డ్ టికెట్ డబ్బు వాపసు కావాలంటే, జారీ అయిన 3 గంటల్లోపు దాన్ని తిరిగి ఇవ్వాలి.

## ఎంత మినహాయిస్తారు

సెకండ్ క్లాస్ అన్‌రిజర్వ్‌డ్ టికెట్‌పై **₹30** మినహాయిస్తారు.

MMTS సెకండ్ క్లాస్ సింగిల్ టికెట్ ధర అంతకంటే తక్కువ, కాబట్టి దానిపై **ఏమీ తిరిగి రాదు**.

## కౌంటర్‌లో అడగండి

3 గంటల గడువు 2013 నాటి నిబంధన. అది ఇప్పటికీ వర్తిస్తుందో లేదో కౌంటర్‌లో అడగండి.`;

export const refunds: ArticleDraft = {
  kind: 'info',
  title: { en: 'Refunds', hi: 'रिफंड', te: 'రీఫండ్లు' },
  bodyMd: { en, hi, te },
};
