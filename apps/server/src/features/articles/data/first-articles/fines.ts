import type { ArticleDraft } from '../../domain/article';

const en = `Travel without a ticket costs the fare plus at least ₹500, but children under 5 ride free.

## Without a ticket

You pay the fare and a fine of **at least ₹500**. The ₹250 that is often quoted is out of date.

## Children

- **Under 5:** free.
- **5 to 11:** half fare in unreserved classes, but never less than the minimum fare of ₹5.

## Platform tickets

A platform ticket normally costs **₹10**, and more at festivals. It is valid for **2 hours**.`;

const hi = `बिना टिकट यात्रा पर किराये के साथ कम से कम ₹500 लगते हैं, पर 5 साल से छोटे बच्चों की यात्रा मुफ्त है।

## बिना टिकट

किराया और **कम से कम ₹500** जुर्माना देना होता है। अक्सर बताई जाने वाली ₹250 की रकम पुरानी है।

## बच्चे

- **5 साल से कम:** मुफ्त।
- **5 से 11 साल:** अनारक्षित श्रेणियों में आधा किराया, पर ₹5 के न्यूनतम किराये से कम नहीं।

## प्लेटफॉर्म टिकट

प्लेटफॉर्म टिकट आम तौर पर **₹10** का होता है, त्योहारों में इससे महँगा। यह **2 घंटे** मान्य रहता है।`;

const te = `టికెట్ లేకుండా ప్రయాణిస్తే చార్జీతో పాటు కనీసం ₹500 కట్టాలి; 5 ఏళ్లలోపు పిల్లలకు మాత్రం ప్రయాణం ఉచితం.

## టికెట్ లేకపోతే

చార్జీతో పాటు **కనీసం ₹500** జరిమానా కట్టాలి. తరచూ వినిపించే ₹250 పాత మొత్తం.

## పిల్లలు

- **5 ఏళ్లలోపు:** ఉచితం.
- **5 నుంచి 11 ఏళ్లు:** అన్‌రిజర్వ్‌డ్ తరగతుల్లో సగం చార్జీ; అయితే కనీస చార్జీ ₹5 కంటే తగ్గదు.

## ప్లాట్‌ఫాం టికెట్లు

ప్లాట్‌ఫాం టికెట్ ధర సాధారణంగా **₹10**, పండుగల్లో ఎక్కువ. ఇది **2 గంటలు** చెల్లుతుంది.`;

export const fines: ArticleDraft = {
  kind: 'info',
  title: {
    en: "Fines and children's fares",
    hi: 'जुर्माना और बच्चों का किराया',
    te: 'జరిమానాలు, పిల్లల చార్జీలు',
  },
  bodyMd: { en, hi, te },
};
