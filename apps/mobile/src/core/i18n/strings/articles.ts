export const articles = {
  helplines: {
    en: 'Call for help',
    hi: 'मदद के लिए फोन करें',
    te: 'సహాయం కోసం ఫోన్ చేయండి',
  },
  railwayHelp: { en: 'Railway help', hi: 'रेलवे सहायता', te: 'రైల్వే సహాయం' },
  emergency: { en: 'Emergency', hi: 'आपात सहायता', te: 'అత్యవసరం' },
  call: {
    en: 'Call {{number}}',
    hi: 'फोन करें: {{number}}',
    te: 'ఫోన్ చేయండి: {{number}}',
  },
  topics: { en: 'Good to know', hi: 'काम की जानकारी', te: 'తెలుసుకోవాల్సినవి' },
  none: {
    en: 'Nothing is published here yet. Check again later.',
    hi: 'यहाँ अभी कुछ प्रकाशित नहीं है। बाद में देखें।',
    te: 'ఇక్కడ ఇంకా ఏమీ ప్రచురించలేదు. తర్వాత చూడండి.',
  },
  unavailable: {
    en: 'This could not be loaded. Once it has been, it works offline too.',
    hi: 'यह लोड नहीं हो सका। एक बार लोड होने पर यह ऑफ़लाइन भी दिखेगा।',
    te: 'ఇది లోడ్ కాలేదు. ఒకసారి లోడ్ అయితే ఆఫ్‌లైన్‌లోనూ కనిపిస్తుంది.',
  },
  savedCopy: {
    en: 'Saved copy from {{time}}',
    hi: 'सेव की हुई कॉपी, {{time}}',
    te: 'సేవ్ చేసిన కాపీ, {{time}}',
  },
  revised: {
    en: 'Last changed {{date}}',
    hi: 'आखिरी बदलाव {{date}}',
    te: 'చివరి మార్పు {{date}}',
  },
  gone: {
    en: 'This article is no longer published.',
    hi: 'यह लेख अब उपलब्ध नहीं है।',
    te: 'ఈ సమాచారం ఇప్పుడు అందుబాటులో లేదు.',
  },
  seeAll: { en: 'See all articles', hi: 'सभी लेख देखें', te: 'అన్నీ చూడండి' },
} as const;

export const links = {
  notOpened: {
    en: 'This device could not open {{address}}',
    hi: 'इस डिवाइस पर {{address}} नहीं खुल सका',
    te: 'ఈ పరికరంలో {{address}} తెరుచుకోలేదు',
  },
  expressTimetable: {
    en: 'The timetable of express and passenger trains is on the Indian Railways enquiry site. It opens in your browser.',
    hi: 'एक्सप्रेस और पैसेंजर ट्रेनों की समय सारणी भारतीय रेल की पूछताछ वेबसाइट पर है। यह आपके ब्राउज़र में खुलेगी।',
    te: 'ఎక్స్‌ప్రెస్, ప్యాసింజర్ రైళ్ల టైమ్ టేబుల్ భారతీయ రైల్వే విచారణ వెబ్‌సైట్‌లో ఉంది. అది మీ బ్రౌజర్‌లో తెరుచుకుంటుంది.',
  },
  open: { en: 'Open', hi: 'खोलें', te: 'తెరవండి' },
} as const;
