export const about = {
  version: {
    en: 'Version {{version}}',
    hi: 'वर्शन {{version}}',
    te: 'వెర్షన్ {{version}}',
  },
  timetable: {
    en: 'Timetable as of {{date}}',
    hi: '{{date}} की समय सारणी',
    te: '{{date}} నాటి టైమ్ టేబుల్',
  },
  independent: {
    en: 'Jodi Rail is independent. It is not made or endorsed by Indian Railways, South Central Railway or MMTS.',
    hi: 'जोड़ी रेल एक स्वतंत्र ऐप है। इसे भारतीय रेल, दक्षिण मध्य रेलवे या MMTS ने न बनाया है, न मान्यता दी है।',
    te: 'జోడీ రైల్ ఒక స్వతంత్ర యాప్. దీన్ని భారతీయ రైల్వే, దక్షిణ మధ్య రైల్వే లేదా MMTS తయారు చేయలేదు, ఆమోదించలేదు.',
  },
  sourcesAndLimits: {
    en: 'Sources and limits',
    hi: 'स्रोत और सीमाएँ',
    te: 'మూలాలు, పరిమితులు',
  },
  licence: {
    en: '{{name}} licence',
    hi: '{{name}} लाइसेंस',
    te: '{{name}} లైసెన్స్',
  },
} as const;

export const privacy = {
  title: { en: 'Privacy', hi: 'निजता', te: 'గోప్యత' },
  nothingCollected: {
    en: 'We collect nothing about you. There is no account, advertising or analytics, and the app never asks for your location.',
    hi: 'हम आपकी कोई जानकारी इकट्ठा नहीं करते। न खाता है, न विज्ञापन, न एनालिटिक्स, और ऐप कभी आपकी लोकेशन नहीं माँगता।',
    te: 'మేము మీ గురించి ఏమీ సేకరించం. ఖాతా, ప్రకటనలు, అనలిటిక్స్ లేవు. యాప్ మీ లొకేషన్ ఎప్పుడూ అడగదు.',
  },
  device: {
    en: 'Your saved routes, settings and searches stay on this device. The phone app keeps them out of cloud backups too.',
    hi: 'आपके सेव किए रूट, सेटिंग और खोज इसी डिवाइस पर रहते हैं। फोन ऐप उन्हें क्लाउड बैकअप में भी नहीं जाने देता।',
    te: 'మీరు సేవ్ చేసిన రూట్లు, సెట్టింగ్‌లు, వెతికినవి ఈ పరికరంలోనే ఉంటాయి. ఫోన్ యాప్ వాటిని క్లౌడ్ బ్యాకప్‌లోకి కూడా పంపదు.',
  },
  server: {
    en: 'The app asks our server for all trains at once, or a whole terminal’s board, never for your route. The server sees your IP address and does not record it.',
    hi: 'ऐप हमारे सर्वर से सभी ट्रेनें एक साथ या पूरे टर्मिनल का बोर्ड माँगता है, आपका रूट कभी नहीं। सर्वर को आपका IP पता दिखता है, पर वह उसे दर्ज नहीं करता।',
    te: 'యాప్ మా సర్వర్‌ను అన్ని రైళ్ల వివరాలు లేదా ఒక టెర్మినల్ బోర్డు మొత్తం అడుగుతుంది, మీ రూట్ ఎప్పుడూ చెప్పదు. సర్వర్‌కు మీ IP చిరునామా కనిపిస్తుంది, కానీ దాన్ని నమోదు చేయదు.',
  },
  mapTiles: {
    en: 'In the phone app, the street map comes from Apple (iPhone) or Google (Android). When it opens, they receive your IP address, device details and the area you look at, under their own privacy policies. The web app draws its own map.',
    hi: 'फोन ऐप में सड़कों का नक्शा Apple (iPhone) या Google (Android) से आता है। उसके खुलने पर उन्हें आपका IP पता, डिवाइस की जानकारी और देखा गया इलाका मिलता है, जिन पर उनकी निजता नीति लागू होती है। वेब ऐप अपना नक्शा खुद बनाता है।',
    te: 'ఫోన్ యాప్‌లో వీధుల మ్యాప్ Apple (iPhone) లేదా Google (Android) నుంచి వస్తుంది. అది తెరిచినప్పుడు మీ IP చిరునామా, పరికరం వివరాలు, మీరు చూసే ప్రాంతం వారికి చేరతాయి. వాటికి వారి గోప్యతా విధానాలు వర్తిస్తాయి. వెబ్ యాప్ తన మ్యాప్ తానే గీస్తుంది.',
  },
} as const;
