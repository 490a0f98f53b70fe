export const timetable = {
  prompt: {
    en: 'Pick your stations to see the scheduled trains.',
    hi: 'निर्धारित ट्रेनें देखने के लिए अपने स्टेशन चुनें।',
    te: 'రైళ్ల వేళలు చూడటానికి మీ స్టేషన్లు ఎంచుకోండి.',
  },
  day: { en: 'Day', hi: 'दिन', te: 'రోజు' },
  start: { en: 'Start time', hi: 'शुरू का समय', te: 'ప్రారంభం' },
  end: { en: 'End time', hi: 'अंत का समय', te: 'ముగింపు' },
  setTime: { en: 'OK', hi: 'ठीक है', te: 'సరే' },
  nextDay: { en: 'Next day', hi: 'अगले दिन', te: 'మర్నాడు' },
  endNotAfterStart: {
    en: 'The end time must be after the start time.',
    hi: 'अंत का समय शुरू के समय के बाद होना चाहिए।',
    te: 'ముగింపు సమయం ప్రారంభ సమయం తర్వాత ఉండాలి.',
  },
  longerThanADay: {
    en: 'The end time must be at most 24 hours after the start time.',
    hi: 'अंत का समय शुरू के समय से 24 घंटे के भीतर होना चाहिए।',
    te: 'ముగింపు సమయం ప్రారంభ సమయం నుంచి 24 గంటల లోపు ఉండాలి.',
  },
  trains: { en: 'Scheduled trains', hi: 'निर्धारित ट्रेनें', te: 'షెడ్యూల్ రైళ్లు' },
  validFrom: {
    en: 'Valid from {{date}}',
    hi: '{{date}} से लागू',
    te: '{{date}} నుంచి అమలు',
  },
  empty: {
    en: 'No trains between these times',
    hi: 'इस समय के बीच कोई ट्रेन नहीं है',
    te: 'ఈ సమయాల మధ్య రైళ్లు లేవు',
  },
  next: { en: 'Next train', hi: 'अगली ट्रेन', te: 'తర్వాతి రైలు' },
} as const;
