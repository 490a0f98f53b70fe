export const map = {
  find: { en: 'Find', hi: 'खोजें', te: 'వెతకండి' },
  findStation: { en: 'Find a station', hi: 'स्टेशन खोजें', te: 'స్టేషన్ వెతకండి' },
  description: {
    en: 'Map of the MMTS routes. The list of routes has the same stations and trains.',
    hi: 'MMTS रूटों का नक्शा। यही स्टेशन और ट्रेनें रूटों की सूची में भी हैं।',
    te: 'MMTS రూట్ల మ్యాప్. ఇవే స్టేషన్లు, రైళ్లు రూట్ల జాబితాలోనూ ఉన్నాయి.',
  },
  lake: { en: 'Hussain Sagar', hi: 'हुसैन सागर', te: 'హుస్సేన్ సాగర్' },
  zoomIn: { en: 'Zoom in', hi: 'ज़ूम इन करें', te: 'జూమ్ ఇన్ చేయండి' },
  zoomOut: { en: 'Zoom out', hi: 'ज़ूम आउट करें', te: 'జూమ్ అవుట్ చేయండి' },
  showList: {
    en: 'Show the list of routes',
    hi: 'रूटों की सूची दिखाएँ',
    te: 'రూట్ల జాబితా చూపించండి',
  },
  showMap: { en: 'Show the map', hi: 'नक्शा दिखाएँ', te: 'మ్యాప్ చూపించండి' },
  offline: {
    en: 'You are offline, so the routes are listed.',
    hi: 'आप ऑफ़लाइन हैं, इसलिए रूटों की सूची दिखाई गई है।',
    te: 'మీరు ఆఫ్‌లైన్‌లో ఉన్నారు, అందుకే రూట్ల జాబితా చూపుతున్నాం.',
  },
  noTiles: {
    en: 'The street map did not load, so the routes are listed.',
    hi: 'सड़कों का नक्शा लोड नहीं हुआ, इसलिए रूटों की सूची दिखाई गई है।',
    te: 'వీధుల మ్యాప్ లోడ్ కాలేదు, అందుకే రూట్ల జాబితా చూపుతున్నాం.',
  },
  details: { en: 'Details', hi: 'विवरण', te: 'వివరాలు' },
  setAsFrom: { en: 'Set as From', hi: 'यहाँ से चलें', te: 'ఇక్కడి నుంచి వెళ్లండి' },
  ticketMachine: { en: 'Ticket machine', hi: 'टिकट मशीन', te: 'టికెట్ మెషీన్' },
  via: {
    en: 'Via {{station}}',
    hi: '{{station}} होकर',
    te: '{{station}} మీదుగా',
  },
  noTrains: {
    en: 'No train leaves here in the next three days.',
    hi: 'अगले तीन दिनों में यहाँ से कोई ट्रेन नहीं है।',
    te: 'వచ్చే మూడు రోజుల్లో ఇక్కడి నుంచి రైళ్లు లేవు.',
  },
  trainsFrom: {
    en: 'Trains from {{station}}',
    hi: '{{station}} से ट्रेनें',
    te: '{{station}} నుంచి రైళ్లు',
  },
  reachFrom: {
    en: 'Leaving {{station}} now',
    hi: '{{station}} से अभी निकलें तो',
    te: '{{station}} నుంచి ఇప్పుడు బయలుదేరితే',
  },
  leavingNow: { en: 'Leaving now', hi: 'अभी निकलें तो', te: 'ఇప్పుడే వెళ్తే' },
  reachBands: {
    en: 'The colours show where you can be within {{bands}}, or later',
    hi: 'रंग बताते हैं कि आप {{bands}} में, या उसके बाद, कहाँ पहुँच सकते हैं',
    te: '{{bands}} లోపు, లేదా ఆ తర్వాత, మీరు ఎక్కడికి చేరగలరో రంగులు చూపుతాయి',
  },
  thereIn: {
    en: '{{duration}} away',
    hi: '{{duration}} में पहुँचेंगे',
    te: '{{duration}}లో చేరుతారు',
  },
  later: { en: 'Later', hi: 'बाद में', te: 'తర్వాత' },
  clearReach: {
    en: 'Hide travel times',
    hi: 'सफ़र का समय छिपाएँ',
    te: 'ప్రయాణ సమయాలు దాచండి',
  },
  about: { en: 'About this map', hi: 'इस नक्शे के बारे में', te: 'ఈ మ్యాప్ గురించి' },
  aboutTrains: {
    en: 'A train is drawn where it is likely to be, going by its last report. A grey one has not been heard from for over 5 minutes.',
    hi: 'ट्रेन की जगह उसकी आखिरी सूचना से लगाया गया अनुमान है। स्लेटी ट्रेन की 5 मिनट से ज़्यादा समय से कोई सूचना नहीं है।',
    te: 'రైలు స్థానం దాని చివరి సమాచారం ఆధారంగా వేసిన అంచనా. బూడిద రంగు రైలు నుంచి 5 నిమిషాలకు పైగా సమాచారం లేదు.',
  },
  aboutReach: {
    en: 'Choose a station to see how soon you can be at every other, waits and changes included. Trains with no report go by the timetable.',
    hi: 'कोई स्टेशन चुनें और देखें कि इंतज़ार और ट्रेन बदलने समेत आप बाकी स्टेशनों पर कब पहुँच सकते हैं। जिन ट्रेनों की सूचना नहीं है, उनका समय, समय सारणी से लिया गया है।',
    te: 'ఒక స్టేషన్ ఎంచుకుంటే, వేచి ఉండటం, రైలు మారడం కలిపి మిగతా స్టేషన్లకు ఎంతసేపట్లో చేరగలరో కనిపిస్తుంది. సమాచారం లేని రైళ్లకు టైమ్ టేబులే ఆధారం.',
  },
  streetCredit: {
    en: 'Your phone fetches the street map from {{company}}. It is never asked for your location.',
    hi: 'सड़कों का नक्शा आपका फोन {{company}} से लाता है। आपकी लोकेशन कभी नहीं माँगी जाती।',
    te: 'వీధుల మ్యాప్‌ను మీ ఫోన్ {{company}} నుంచి తెస్తుంది. మీ లొకేషన్ ఎప్పుడూ అడగం.',
  },
} as const;
