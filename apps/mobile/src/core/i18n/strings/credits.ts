export const topics = {
  timetable: { en: 'MMTS times', hi: 'MMTS का समय', te: 'MMTS వేళలు' },
  terminals: {
    en: 'Express times',
    hi: 'एक्सप्रेस ट्रेनों का समय',
    te: 'ఎక్స్‌ప్రెస్ రైళ్ల వేళలు',
  },
  network: {
    en: 'Map and routes',
    hi: 'नक्शा और रूट',
    te: 'మ్యాప్, రూట్లు',
  },
  fares: { en: 'Fares', hi: 'किराया', te: 'చార్జీలు' },
  passes: { en: 'Monthly passes', hi: 'मासिक पास', te: 'నెలవారీ పాస్‌లు' },
  localities: { en: 'Localities', hi: 'इलाके', te: 'ప్రాంతాలు' },
  articles: {
    en: 'Ticket machines and passenger info',
    hi: 'टिकट मशीनें और यात्री जानकारी',
    te: 'టికెట్ మెషీన్లు, ప్రయాణికుల సమాచారం',
  },
  words: {
    en: 'Translations, type and icons',
    hi: 'अनुवाद, फ़ॉन्ट और आइकन',
    te: 'అనువాదాలు, ఫాంట్లు, ఐకాన్లు',
  },
} as const;

export const sources = {
  timetable: {
    en: 'Indian Railways’ enquiry system (NTES), as recorded by Neo2308/indianrailways-gtfs. No licence is stated for these times.',
    hi: 'भारतीय रेल की पूछताछ प्रणाली (NTES), जैसा Neo2308/indianrailways-gtfs ने दर्ज किया। इसका कोई लाइसेंस नहीं बताया गया है।',
    te: 'భారతీయ రైల్వే విచారణ వ్యవస్థ (NTES) నుంచి Neo2308/indianrailways-gtfs నమోదు చేసినవి. వీటికి లైసెన్స్ ఏదీ పేర్కొనలేదు.',
  },
  terminals: {
    en: 'NTES, from the same record.',
    hi: 'NTES, उसी रिकॉर्ड से।',
    te: 'NTES, అదే రికార్డు నుంచి.',
  },
  network: {
    en: 'Stations, track and Hussain Sagar © OpenStreetMap contributors (ODbL). Stations and track by way of Vonter/transitrouter.',
    hi: 'स्टेशन, पटरी और हुसैन सागर © OpenStreetMap contributors (ODbL)। स्टेशन और पटरी Vonter/transitrouter के ज़रिए।',
    te: 'స్టేషన్లు, ట్రాక్, హుస్సేన్ సాగర్ © OpenStreetMap contributors (ODbL). స్టేషన్లు, ట్రాక్ Vonter/transitrouter ద్వారా.',
  },
  fares: {
    en: 'First class: Financial Express, May 2022. Second class: The Hindu, quoting South Central Railway, October 2022. Distances: NTES, or the map where they read “about”.',
    hi: 'प्रथम श्रेणी: Financial Express, मई 2022। द्वितीय श्रेणी: The Hindu, दक्षिण मध्य रेलवे के हवाले से, अक्टूबर 2022। दूरी: NTES से, या जहाँ “लगभग” लिखा है वहाँ नक्शे से।',
    te: 'ఫస్ట్ క్లాస్: Financial Express, మే 2022. సెకండ్ క్లాస్: దక్షిణ మధ్య రైల్వేను ఉటంకిస్తూ The Hindu, అక్టోబర్ 2022. దూరాలు: NTES నుంచి, “సుమారు” అని ఉన్నచోట మ్యాప్ నుంచి.',
  },
  passes: {
    en: 'Worked out from Kolkata’s and Mumbai’s suburban prices.',
    hi: 'कोलकाता और मुंबई की लोकल दरों से निकाली गई कीमतें।',
    te: 'కోల్‌కతా, ముంబై లోకల్ ధరల ఆధారంగా లెక్కించినవి.',
  },
  localities: {
    en: 'TGSRTC bus stops (Open Data Telangana). Contains data provided by Hyderabad Metro Rail Ltd. Ward centres © OpenStreetMap contributors. GeoNames (CC BY 4.0).',
    hi: 'TGSRTC बस स्टॉप (Open Data Telangana)। Contains data provided by Hyderabad Metro Rail Ltd. वार्ड केंद्र © OpenStreetMap contributors। GeoNames (CC BY 4.0)।',
    te: 'TGSRTC బస్ స్టాప్‌లు (Open Data Telangana). Contains data provided by Hyderabad Metro Rail Ltd. వార్డు కేంద్రాలు © OpenStreetMap contributors. GeoNames (CC BY 4.0).',
  },
  articles: {
    en: 'News reports, rail guides and railway notes.',
    hi: 'समाचार, रेल गाइड और रेलवे के नोट्स।',
    te: 'వార్తా కథనాలు, రైలు గైడ్లు, రైల్వే నోట్స్.',
  },
  words: {
    en: 'Hindi and Telugu were written by a language model. Type: Inter and Noto Sans (SIL Open Font License). Icons: Lucide (ISC).',
    hi: 'हिन्दी और तेलुगु एक भाषा मॉडल ने लिखी हैं। फ़ॉन्ट: Inter और Noto Sans (SIL Open Font License)। आइकन: Lucide (ISC)।',
    te: 'హిందీ, తెలుగు ఒక భాషా మోడల్ రాసినవి. ఫాంట్లు: Inter, Noto Sans (SIL Open Font License). ఐకాన్లు: Lucide (ISC).',
  },
} as const;

export const limits = {
  timetable: {
    en: '“Valid from” is the day the times were recorded. Later revisions are missing, and no end date is published. The last stretch and the approach to Secunderabad have spare minutes, so late trains often recover there.',
    hi: 'लागू होने की तारीख वह दिन है जब समय दर्ज किया गया। बाद के बदलाव शामिल नहीं हैं और कोई अंतिम तारीख घोषित नहीं है। आखिरी हिस्से में और सिकंदराबाद से पहले अतिरिक्त मिनट रखे गए हैं, इसलिए लेट ट्रेनें अक्सर वहाँ देरी की भरपाई कर लेती हैं।',
    te: 'అమలు తేదీ అంటే వేళలు నమోదు చేసిన రోజు. తర్వాతి మార్పులు ఇందులో లేవు, ముగింపు తేదీ ప్రకటించలేదు. చివరి భాగంలో, సికింద్రాబాద్‌కు ముందు అదనపు నిమిషాలు ఉంటాయి కాబట్టి ఆలస్యమైన రైళ్లు తరచూ అక్కడ సమయం పూడ్చుకుంటాయి.',
  },
  terminals: {
    en: 'Some trains have probably been retimed since, a few lack their return trip, and names come from railway shorthand. A platform is shown only once it is announced.',
    hi: 'तब से कुछ ट्रेनों का समय शायद बदल चुका है, कुछ की वापसी यात्रा दर्ज नहीं है, और नाम रेलवे के संक्षिप्त रूपों से लिए गए हैं। प्लेटफॉर्म घोषणा के बाद ही दिखता है।',
    te: 'అప్పటి నుంచి కొన్ని రైళ్ల వేళలు మారి ఉండవచ్చు, కొన్నిటికి తిరుగు ప్రయాణం వివరాలు లేవు, పేర్లు రైల్వే సంక్షిప్త రూపాల నుంచి తీసుకున్నవి. ప్రకటించిన తర్వాతే ప్లాట్‌ఫాం కనిపిస్తుంది.',
  },
  network: {
    en: 'The routes are our own grouping: a train may run part of one, skip stops or go past its end. Their distances are measured on the map, and differ from those charged. Lingampalli–Ramachandrapuram and Sitafalmandi–Lalaguda Gate are drawn straight.',
    hi: 'रूट हमने खुद तय किए हैं: कोई ट्रेन रूट के एक हिस्से पर चल सकती है, स्टेशन छोड़ सकती है या उससे आगे जा सकती है। इनकी दूरी नक्शे पर नापी गई है और किराये की दूरी से अलग है। लिंगमपल्ली–रामचंद्रपुरम और सीताफलमंडी–लालागुडा गेट सीधी रेखा में दिखाए गए हैं।',
    te: 'రూట్లు మేము విభజించినవి: ఒక రైలు రూట్‌లో కొంత భాగమే నడవవచ్చు, స్టేషన్లు వదిలేయవచ్చు లేదా దాటి వెళ్లవచ్చు. వీటి దూరాలు మ్యాప్‌పై కొలిచినవి, చార్జీ దూరాలకు భిన్నంగా ఉంటాయి. లింగంపల్లి–రామచంద్రాపురం, సీతాఫల్‌మండి–లాలాగూడ గేట్ సరళరేఖలుగా గీశాం.',
  },
  fares: {
    en: 'No fare has been checked against a ticket. The railway’s distances vary by train, which can move a trip into another slab. Second class for 16–20 km rests on one report, and no fare is known past 45 km.',
    hi: 'कोई किराया टिकट से मिलाकर नहीं देखा गया है। रेलवे की दूरी ट्रेन के हिसाब से बदलती है, जिससे स्लैब बदल सकता है। 16–20 किमी का द्वितीय श्रेणी किराया एक ही खबर पर आधारित है और 45 किमी से आगे का किराया पता नहीं है।',
    te: 'ఏ చార్జీనీ టికెట్‌తో సరిచూడలేదు. రైల్వే దూరాలు రైలును బట్టి మారతాయి, దాంతో స్లాబ్ మారవచ్చు. 16–20 కి.మీ. సెకండ్ క్లాస్ చార్జీకి ఒకే వార్త ఆధారం. 45 కి.మీ. దాటితే చార్జీ తెలియదు.',
  },
  passes: {
    en: 'No MMTS price list was found, so these are indicative, and end at 45 km.',
    hi: 'MMTS की दर सूची नहीं मिली, इसलिए ये अनुमानित हैं और 45 किमी तक ही हैं।',
    te: 'MMTS ధరల పట్టిక దొరకలేదు కాబట్టి ఇవి అంచనాలు మాత్రమే, 45 కి.మీ. వరకే ఉన్నాయి.',
  },
  localities: {
    en: 'Only places within 15 km of a station are listed. Many names are the bus company’s, and some may be misspelt, repeated or a shop’s.',
    hi: 'सिर्फ़ स्टेशन से 15 किमी के भीतर की जगहें शामिल हैं। कई नाम बस कंपनी के हैं, और कुछ गलत लिखे, दोहराए गए या दुकानों के हो सकते हैं।',
    te: 'స్టేషన్‌కు 15 కి.మీ. లోపు ప్రాంతాలే ఉన్నాయి. చాలా పేర్లు బస్సు సంస్థవి. కొన్ని తప్పుగా రాసినవి, మళ్లీ వచ్చినవి లేదా దుకాణాలవి కావచ్చు.',
  },
  articles: {
    en: 'Rules and prices may have changed. The reports of machines are undated, and stations that are not listed may have one too.',
    hi: 'नियम और दरें बदल चुकी हो सकती हैं। मशीनों की खबरों पर तारीख नहीं है, और सूची से बाहर के स्टेशनों पर भी मशीन हो सकती है।',
    te: 'నియమాలు, ధరలు మారి ఉండవచ్చు. మెషీన్ల వార్తలకు తేదీ లేదు, జాబితాలో లేని స్టేషన్లలో కూడా మెషీన్ ఉండవచ్చు.',
  },
  words: {
    en: 'Most station names in the twin cities were checked against railway lists and the news. No native reader has reviewed the translations.',
    hi: 'जुड़वाँ शहरों के ज़्यादातर स्टेशनों के नाम रेलवे की सूचियों और खबरों से मिलाए गए हैं। किसी मातृभाषी ने अनुवाद की जाँच नहीं की है।',
    te: 'జంట నగరాల్లోని చాలా స్టేషన్ల పేర్లు రైల్వే జాబితాలు, వార్తలతో సరిచూసినవి. అనువాదాలను మాతృభాష మాట్లాడేవారు ఎవరూ సమీక్షించలేదు.',
  },
} as const;
