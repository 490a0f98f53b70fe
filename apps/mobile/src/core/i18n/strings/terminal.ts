export const terminal = {
  terminal: { en: 'Terminal', hi: 'टर्मिनल', te: 'టెర్మినల్' },
  kind: { en: 'Arrivals or departures', hi: 'आगमन या प्रस्थान', te: 'రాకపోకలు' },
  ARR: { en: 'Arrivals', hi: 'आगमन', te: 'వచ్చే రైళ్లు' },
  DEP: { en: 'Departures', hi: 'प्रस्थान', te: 'బయలుదేరే రైళ్లు' },
  search: {
    en: 'Train number, name or place',
    hi: 'ट्रेन नंबर, नाम या जगह',
    te: 'రైలు నంబర్, పేరు లేదా ఊరు',
  },
  from: { en: 'From {{place}}', hi: '{{place}} से', te: '{{place}} నుంచి' },
  to: { en: 'To {{place}}', hi: '{{place}} तक', te: '{{place}} వరకు' },
  platforms: { en: 'Platform', hi: 'प्लेटफॉर्म', te: 'ప్లాట్‌ఫాం' },
  platform: {
    en: 'Platform {{platform}}',
    hi: 'प्लेटफॉर्म {{platform}}',
    te: 'ప్లాట్‌ఫాం {{platform}}',
  },
  noPlatform: {
    en: 'Platform not yet assigned',
    hi: 'प्लेटफॉर्म अभी तय नहीं',
    te: 'ప్లాట్‌ఫాం ఇంకా కేటాయించలేదు',
  },
  unknownPlatform: {
    en: 'Platform unknown',
    hi: 'प्लेटफॉर्म की जानकारी नहीं',
    te: 'ప్లాట్‌ఫాం తెలియదు',
  },
  changedFrom: {
    en: 'Changed from platform {{platform}}',
    hi: 'प्लेटफॉर्म {{platform}} से बदला गया',
    te: 'ప్లాట్‌ఫాం {{platform}} నుంచి మారింది',
  },
  timetabled: {
    en: 'Timetabled {{time}}',
    hi: 'निर्धारित समय {{time}}',
    te: 'షెడ్యూల్ సమయం {{time}}',
  },
  late: {
    en: 'Late {{duration}}',
    hi: '{{duration}} लेट',
    te: '{{duration}} ఆలస్యం',
  },
  lastExpected: {
    en: 'Was last expected at {{time}}',
    hi: 'पिछला अनुमानित समय {{time}}',
    te: 'చివరి అంచనా సమయం {{time}}',
  },
  showEarlier: {
    en: 'Show earlier trains',
    hi: 'पहले की ट्रेनें दिखाएँ',
    te: 'ఇంతకు ముందు రైళ్లు చూపించండి',
  },
  arrived: { en: 'Arrived', hi: 'पहुँच चुकी है', te: 'చేరుకుంది' },
  departed: { en: 'Departed', hi: 'प्रस्थान कर चुकी है', te: 'బయలుదేరింది' },
  overdue: { en: 'No recent report', hi: 'ताज़ा सूचना नहीं', te: 'తాజా సమాచారం లేదు' },
  expired: {
    en: 'The live data is too old to show. These are timetable times.',
    hi: 'लाइव जानकारी बहुत पुरानी हो चुकी है। ये समय सारणी के समय हैं।',
    te: 'లైవ్ సమాచారం చాలా పాతది. ఇవి టైమ్ టేబుల్ వేళలు.',
  },
  looking: {
    en: 'Looking for trains…',
    hi: 'ट्रेनें खोजी जा रही हैं…',
    te: 'రైళ్ల కోసం చూస్తున్నాం…',
  },
  unknown: {
    en: 'The board could not be loaded. You can call 139 to ask about a train.',
    hi: 'बोर्ड लोड नहीं हो सका। ट्रेन के बारे में 139 पर फोन करके पूछ सकते हैं।',
    te: 'బోర్డు లోడ్ కాలేదు. రైలు గురించి 139కి ఫోన్ చేసి అడగవచ్చు.',
  },
  none: {
    en: 'No trains are listed for the next 24 hours.',
    hi: 'अगले 24 घंटों में कोई ट्रेन नहीं है।',
    te: 'రాబోయే 24 గంటల్లో రైళ్లు లేవు.',
  },
  noMatch: {
    en: 'No train here in the next 24 hours matches. Try its number, or where it starts or ends.',
    hi: 'अगले 24 घंटों में यहाँ ऐसी कोई ट्रेन नहीं मिली। उसका नंबर, या पहला या आखिरी स्टेशन लिखें।',
    te: 'రాబోయే 24 గంటల్లో ఇక్కడ అలాంటి రైలు లేదు. దాని నంబర్, లేదా మొదటి లేదా చివరి స్టేషన్‌తో వెతకండి.',
  },
  elsewhere: {
    en: 'Not on this board, but on another',
    hi: 'इस बोर्ड पर नहीं, दूसरे पर है',
    te: 'ఈ బోర్డులో లేదు, మరో బోర్డులో ఉంది',
  },
  arrivesAt: {
    en: 'Arrives at {{terminal}}',
    hi: '{{terminal}} पर आती है',
    te: '{{terminal}} చేరుకుంటుంది',
  },
  leavesFrom: {
    en: 'Leaves from {{terminal}}',
    hi: '{{terminal}} से जाती है',
    te: '{{terminal}} నుంచి బయలుదేరుతుంది',
  },
} as const;
