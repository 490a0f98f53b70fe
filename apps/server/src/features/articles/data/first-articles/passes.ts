import type { ArticleDraft } from '../../domain/article';

const en = `A pass, or season ticket, lasts a month or a quarter, and students pay half.

## Price

- A quarterly pass costs **2.7 times** the monthly one.
- Children and students pay **half**.

For monthly prices by distance, open Fares & Passes in this app.

## Buying and renewing

- Buy a pass in **RailOne**, the railway's app.
- Renewal opens **10 days** before it expires.
- Ticket machines renew passes too.

## Rules

- One pass for each person.
- Carry photo identity with it.
- It is not valid in reserved coaches.`;

const hi = `पास यानी सीजन टिकट एक या तीन महीने चलता है, और विद्यार्थियों को आधे दाम में मिलता है।

## कीमत

- त्रैमासिक पास की कीमत मासिक पास की **2.7 गुना** है।
- बच्चों और विद्यार्थियों के लिए कीमत **आधी** है।

दूरी के हिसाब से मासिक कीमतें इसी ऐप के किराया और पास वाले पन्ने पर हैं।

## खरीद और नवीनीकरण

- पास रेलवे के ऐप **RailOne** में खरीदें।
- नवीनीकरण अवधि खत्म होने से **10 दिन** पहले शुरू होता है।
- टिकट मशीन से भी नवीनीकरण हो जाता है।

## नियम

- एक व्यक्ति के लिए एक पास।
- साथ में फोटो पहचान पत्र रखें।
- आरक्षित डिब्बों में पास मान्य नहीं है।`;

const te = `పాస్, అంటే సీజన్ టికెట్, ఒక నెల లేదా మూడు నెలలు చెల్లుతుంది; విద్యార్థులకు సగం ధరే.

## ధర

- మూడు నెలల పాస్ ధర నెలవారీ పాస్‌కు **2.7 రెట్లు**.
- పిల్లలకు, విద్యార్థులకు **సగం** ధర.

దూరాన్ని బట్టి నెలవారీ ధరలు ఈ యాప్‌లోని చార్జీలు, పాసుల పేజీలో ఉన్నాయి.

## కొనుగోలు, రెన్యువల్

- రైల్వే యాప్ **RailOne** లో పాస్ కొనవచ్చు.
- గడువు ముగియడానికి **10 రోజుల** ముందు నుంచి రెన్యువల్ చేసుకోవచ్చు.
- టికెట్ మెషీన్లలోనూ రెన్యువల్ అవుతుంది.

## నిబంధనలు

- ఒక వ్యక్తికి ఒకే పాస్.
- ఫొటో గుర్తింపు కార్డు వెంట ఉంచుకోండి.
- రిజర్వ్‌డ్ బోగీల్లో పాస్ చెల్లదు.`;

export const passes: ArticleDraft = {
  kind: 'info',
  title: { en: 'Passes', hi: 'पास (सीजन टिकट)', te: 'పాసులు (సీజన్ టికెట్లు)' },
  bodyMd: { en, hi, te },
};
