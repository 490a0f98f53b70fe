import type { ArticleDraft } from '../../domain/article';

const en = `Ticket machines sell unreserved and platform tickets, and take UPI or a smart card.

## How to buy

1. Enter your journey on the screen.
2. Choose smart card or QR code.
3. For a QR code, scan it with any UPI app and pay.

Machines also renew season tickets and top up smart cards.

## Ways to pay

- **UPI:** any UPI app can scan the machine's QR code.
- **Smart card:** get one at the booking counter.

## Stations with machines

- Begumpet
- Hitech City
- Hyderabad
- Kacheguda
- Lingampalli
- Secunderabad

This list comes from news reports. We do not know about other stations.

## No machine?

MMTS tickets are also sold at the counter and in **RailOne**, the railway's app.`;

const hi = `टिकट मशीन से अनारक्षित और प्लेटफॉर्म टिकट मिलते हैं, और भुगतान UPI या स्मार्ट कार्ड से होता है।

## टिकट कैसे लें

1. स्क्रीन पर अपनी यात्रा दर्ज करें।
2. स्मार्ट कार्ड या QR कोड चुनें।
3. QR कोड चुना हो, तो उसे किसी भी UPI ऐप से स्कैन करके भुगतान करें।

मशीन से सीजन टिकट का नवीनीकरण और स्मार्ट कार्ड का रिचार्ज भी होता है।

## भुगतान के तरीके

- **UPI:** मशीन का QR कोड किसी भी UPI ऐप से स्कैन हो जाता है।
- **स्मार्ट कार्ड:** यह बुकिंग काउंटर पर मिलता है।

## मशीन वाले स्टेशन

- बेगमपेट
- हाईटेक सिटी
- हैदराबाद
- काचीगुडा
- लिंगमपल्ली
- सिकंदराबाद

यह सूची समाचारों पर आधारित है। बाकी स्टेशनों की जानकारी हमारे पास नहीं है।

## मशीन न हो तो?

MMTS टिकट काउंटर पर और रेलवे के ऐप **RailOne** में भी मिलते हैं।`;

const te = `టికెట్ మెషీన్లలో UPI లేదా స్మార్ట్ కార్డుతో అన్‌రిజర్వ్‌డ్, ప్లాట్‌ఫాం టికెట్లు కొనవచ్చు.

## ఎలా కొనాలి

1. స్క్రీన్‌పై మీ ప్రయాణ వివరాలు ఇవ్వండి.
2. స్మార్ట్ కార్డు లేదా QR కోడ్ ఎంచుకోండి.
3. QR కోడ్ ఎంచుకుంటే, దాన్ని ఏదైనా UPI యాప్‌తో స్కాన్ చేసి చెల్లించండి.

మెషీన్లలో సీజన్ టికెట్ రెన్యువల్, స్మార్ట్ కార్డు రీచార్జ్ కూడా చేసుకోవచ్చు.

## చెల్లింపు విధానాలు

- **UPI:** మెషీన్ చూపే QR కోడ్‌ను ఏ UPI యాప్‌తోనైనా స్కాన్ చేయవచ్చు.
- **స్మార్ట్ కార్డు:** బుకింగ్ కౌంటర్‌లో ఇస్తారు.

## మెషీన్లు ఉన్న స్టేషన్లు

- బేగంపేట
- హైటెక్ సిటీ
- హైదరాబాద్
- కాచిగూడ
- లింగంపల్లి
- సికింద్రాబాద్

ఈ జాబితాకు వార్తలే ఆధారం. మిగతా స్టేషన్ల సమాచారం మా దగ్గర లేదు.

## మెషీన్ లేకపోతే?

MMTS టికెట్లు కౌంటర్‌లోనూ, రైల్వే యాప్ **RailOne** లోనూ దొరుకుతాయి.`;

export const ticketMachines: ArticleDraft = {
  kind: 'ticket-machines',
  title: {
    en: 'Buying from a machine',
    hi: 'मशीन से टिकट लेना',
    te: 'మెషీన్‌లో టికెట్ కొనడం',
  },
  bodyMd: { en, hi, te },
};
