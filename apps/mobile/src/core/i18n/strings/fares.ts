export const fares = {
  prompt: {
    en: 'Pick your stations to see the distance and the fares.',
    hi: 'दूरी और किराया देखने के लिए अपने स्टेशन चुनें।',
    te: 'దూరం, చార్జీలు చూడటానికి మీ స్టేషన్లు ఎంచుకోండి.',
  },
  single: { en: 'Single fare', hi: 'एक तरफ़ का किराया', te: 'ఒకవైపు చార్జీ' },
  pass: { en: 'Monthly pass', hi: 'मासिक पास', te: 'నెలవారీ పాస్' },
  distance: { en: 'Distance', hi: 'दूरी', te: 'దూరం' },
  km: { en: '{{km}} km', hi: '{{km}} किमी', te: '{{km}} కి.మీ.' },
  aboutKm: {
    en: 'About {{km}} km',
    hi: 'लगभग {{km}} किमी',
    te: 'సుమారు {{km}} కి.మీ.',
  },
  second: { en: 'Second class', hi: 'द्वितीय श्रेणी', te: 'సెకండ్ క్లాస్' },
  first: { en: 'First class', hi: 'प्रथम श्रेणी', te: 'ఫస్ట్ క్లాస్' },
  both: {
    en: '{{second}} second class · {{first}} first class',
    hi: '{{second}} द्वितीय श्रेणी · {{first}} प्रथम श्रेणी',
    te: '{{second}} సెకండ్ క్లాస్ · {{first}} ఫస్ట్ క్లాస్',
  },
  unavailable: {
    en: 'Fare unavailable',
    hi: 'किराया उपलब्ध नहीं',
    te: 'చార్జీ అందుబాటులో లేదు',
  },
  source: {
    en: 'Fares as published in 2022. The ticket counter has the last word.',
    hi: 'किराया 2022 में प्रकाशित दरों के अनुसार है। टिकट काउंटर की दर ही मान्य है।',
    te: 'ఇవి 2022లో ప్రకటించిన చార్జీలు. టికెట్ కౌంటర్‌లో చెప్పేదే తుది ధర.',
  },
  yourTrip: { en: 'Your trip', hi: 'आपका सफ़र', te: 'మీ ప్రయాణం' },
  breakEven: {
    en: 'Pays for itself after {{trips}} trips',
    hi: '{{trips}} यात्राओं में पैसा वसूल',
    te: '{{trips}} ప్రయాణాలతో గిట్టుబాటు అవుతుంది',
  },
  noPass: {
    en: 'No pass price is known for this distance.',
    hi: 'इस दूरी के लिए मासिक पास की कीमत उपलब्ध नहीं है।',
    te: 'ఈ దూరానికి పాస్ ధర తెలియదు.',
  },
  indicative: {
    en: 'Pass prices are indicative, worked out from other cities’ suburban prices. Ask at the counter.',
    hi: 'पास की कीमतें अनुमानित हैं और दूसरे शहरों की लोकल दरों से निकाली गई हैं। काउंटर पर पूछ लें।',
    te: 'పాస్ ధరలు ఇతర నగరాల లోకల్ ధరల ఆధారంగా వేసిన అంచనాలు. కౌంటర్‌లో అడగండి.',
  },
} as const;
