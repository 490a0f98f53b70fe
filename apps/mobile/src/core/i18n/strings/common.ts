export const common = {
  appName: { en: 'Jodi Rail', hi: 'जोड़ी रेल', te: 'జోడీ రైల్' },
  openMenu: { en: 'Open menu', hi: 'मेन्यू खोलें', te: 'మెనూ తెరవండి' },
  closeMenu: { en: 'Close menu', hi: 'मेन्यू बंद करें', te: 'మెనూ మూసివేయండి' },
  back: { en: 'Back', hi: 'वापस', te: 'వెనక్కి' },
  cancel: { en: 'Cancel', hi: 'रहने दें', te: 'వద్దు' },
  clear: { en: 'Clear', hi: 'मिटाएँ', te: 'తుడిచివేయండి' },
  close: { en: 'Close', hi: 'बंद करें', te: 'మూసివేయండి' },
  retry: { en: 'Retry', hi: 'फिर कोशिश करें', te: 'మళ్లీ ప్రయత్నించండి' },
  loading: { en: 'Loading', hi: 'लोड हो रहा है', te: 'లోడ్ అవుతోంది' },
  language: { en: 'Language', hi: 'भाषा', te: 'భాష' },
  notSaved: {
    en: 'Not saved. This device’s storage may be full.',
    hi: 'सेव नहीं हुआ। इस डिवाइस का स्टोरेज भरा हो सकता है।',
    te: 'సేవ్ కాలేదు. ఈ పరికరంలో స్టోరేజ్ నిండి ఉండవచ్చు.',
  },
  notFound: {
    en: 'This link leads nowhere in the app.',
    hi: 'ऐप में इस लिंक का कोई पेज नहीं है।',
    te: 'యాప్‌లో ఈ లింక్‌కు పేజీ లేదు.',
  },
  crashed: {
    en: 'Something went wrong on this screen. Your saved routes are safe.',
    hi: 'इस स्क्रीन पर कुछ गड़बड़ हो गई। आपके सेव किए रूट सुरक्षित हैं।',
    te: 'ఈ స్క్రీన్‌లో ఏదో పొరపాటు జరిగింది. మీరు సేవ్ చేసిన రూట్లు భద్రంగా ఉన్నాయి.',
  },
} as const;

export const screens = {
  home: { en: 'Home', hi: 'होम', te: 'హోమ్' },
  live: {
    en: 'Live Commuter Status',
    hi: 'लोकल ट्रेन लाइव स्थिति',
    te: 'లోకల్ రైళ్ల లైవ్ స్థితి',
  },
  terminal: { en: 'Terminal Status', hi: 'टर्मिनल स्थिति', te: 'టెర్మినల్ స్థితి' },
  timetable: { en: 'Timetable', hi: 'समय सारणी', te: 'టైమ్ టేబుల్' },
  map: { en: 'Route Map', hi: 'रूट का नक्शा', te: 'రూట్ మ్యాప్' },
  routes: { en: 'Routes', hi: 'रूट', te: 'రూట్లు' },
  fares: { en: 'Fares & Passes', hi: 'किराया और पास', te: 'చార్జీలు, పాస్‌లు' },
  nearest: { en: 'Nearest Station', hi: 'नज़दीकी स्टेशन', te: 'దగ్గరి స్టేషన్' },
  ticketMachines: { en: 'Ticket Machines', hi: 'टिकट मशीनें', te: 'టికెట్ మెషీన్లు' },
  express: {
    en: 'Express Timetable',
    hi: 'एक्सप्रेस समय सारणी',
    te: 'ఎక్స్‌ప్రెస్ టైమ్ టేబుల్',
  },
  info: { en: 'Passenger Info', hi: 'यात्री जानकारी', te: 'ప్రయాణికుల సమాచారం' },
  settings: { en: 'Settings', hi: 'सेटिंग', te: 'సెట్టింగ్‌లు' },
  about: { en: 'About', hi: 'ऐप के बारे में', te: 'యాప్ గురించి' },
} as const;

export const feed = {
  updated: {
    en: 'Updated {{time}}',
    hi: 'अपडेट {{time}}',
    te: 'అప్‌డేట్ {{time}}',
  },
  offline: {
    en: 'Updated {{time}}, offline',
    hi: 'अपडेट {{time}}, ऑफ़लाइन',
    te: 'అప్‌డేట్ {{time}}, ఆఫ్‌లైన్',
  },
  unavailable: {
    en: 'Live data unavailable',
    hi: 'लाइव जानकारी उपलब्ध नहीं',
    te: 'లైవ్ సమాచారం అందుబాటులో లేదు',
  },
  refresh: { en: 'Refresh', hi: 'रीफ़्रेश करें', te: 'రిఫ్రెష్ చేయండి' },
} as const;
