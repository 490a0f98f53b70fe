export const trains = {
  title: {
    en: 'Train {{trainNo}}',
    hi: 'ट्रेन {{trainNo}}',
    te: 'రైలు {{trainNo}}',
  },
  towards: {
    en: 'To {{station}}',
    hi: '{{station}} तक',
    te: '{{station}} వరకు',
  },
  left: {
    en: 'Left {{station}}',
    hi: '{{station}} से चली',
    te: '{{station}} దాటింది',
  },
  standing: {
    en: 'At {{station}}',
    hi: '{{station}} पर',
    te: '{{station}} వద్ద',
  },
  lastSeen: {
    en: 'Last seen at {{station}}, {{time}}',
    hi: 'आखिरी बार {{station}} पर, {{time}}',
    te: 'చివరిగా {{station}} వద్ద, {{time}}',
  },
  lateStart: { en: 'Late start', hi: 'देर से चलेगी', te: 'ఆలస్యంగా బయలుదేరుతుంది' },
  finished: { en: 'Run finished', hi: 'सफ़र पूरा हुआ', te: 'ప్రయాణం ముగిసింది' },
  leaves: {
    en: 'Leaves {{time}}',
    hi: 'प्रस्थान {{time}}',
    te: '{{time}}కి బయలుదేరుతుంది',
  },
  arrives: {
    en: 'Arrives {{time}}',
    hi: '{{time}} पर पहुँचेगी',
    te: '{{time}}కి చేరుతుంది',
  },
  daily: { en: 'Daily', hi: 'रोज़', te: 'ప్రతిరోజూ' },
  passed: { en: 'Passed', hi: 'निकल चुकी', te: 'దాటింది' },
  lastLeft: {
    en: 'Last left from here',
    hi: 'आखिरी सूचना: यहाँ से निकली',
    te: 'చివరిగా ఇక్కడి నుంచి బయలుదేరింది',
  },
  atPlatform: { en: 'At the platform', hi: 'प्लेटफॉर्म पर', te: 'ప్లాట్‌ఫాం వద్ద ఉంది' },
  boardHere: { en: 'You board here', hi: 'आप यहाँ चढ़ें', te: 'మీరు ఇక్కడ ఎక్కాలి' },
  alightHere: { en: 'You get off here', hi: 'आप यहाँ उतरें', te: 'మీరు ఇక్కడ దిగాలి' },
  share: { en: 'Share this train', hi: 'यह ट्रेन शेयर करें', te: 'ఈ రైలును షేర్ చేయండి' },
  copied: {
    en: 'Copied, ready to paste',
    hi: 'कॉपी हो गया, अब पेस्ट करें',
    te: 'కాపీ అయింది, పేస్ట్ చేయవచ్చు',
  },
  notShared: {
    en: 'This device would not share it',
    hi: 'इस डिवाइस से शेयर नहीं हो सका',
    te: 'ఈ పరికరం నుంచి షేర్ కాలేదు',
  },
  unknown: {
    en: 'No such train runs in the next seven days.',
    hi: 'अगले सात दिनों में ऐसी कोई ट्रेन नहीं है।',
    te: 'రాబోయే ఏడు రోజుల్లో అలాంటి రైలు లేదు.',
  },
  oldTimetable: {
    en: 'This app’s timetable is out of date. Update the app for the new times.',
    hi: 'इस ऐप की समय सारणी पुरानी है। नए समय के लिए ऐप अपडेट करें।',
    te: 'ఈ యాప్‌లోని టైమ్ టేబుల్ పాతది. కొత్త వేళల కోసం యాప్‌ను అప్‌డేట్ చేయండి.',
  },
} as const;
