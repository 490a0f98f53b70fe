export const journeys = {
  changeOver: {
    en: 'No direct train. Change at {{stations}}.',
    hi: 'सीधी ट्रेन नहीं है। {{stations}} पर ट्रेन बदलें।',
    te: 'నేరుగా రైలు లేదు. {{stations}} వద్ద మారండి.',
  },
  change: {
    en: 'Change at {{station}}',
    hi: '{{station}} पर बदलें',
    te: '{{station}} వద్ద మారండి',
  },
  wait: {
    en: '{{duration}} wait',
    hi: '{{duration}} इंतज़ार',
    te: '{{duration}} నిరీక్షణ',
  },
  tight: { en: 'Tight change', hi: 'समय कम है', te: 'సమయం తక్కువ' },
  none: {
    en: 'No train or connection makes this trip in the next seven days.',
    hi: 'अगले सात दिनों में इस सफ़र के लिए कोई ट्रेन नहीं है।',
    te: 'రాబోయే ఏడు రోజుల్లో ఈ ప్రయాణానికి రైళ్లు లేవు.',
  },
} as const;

export const live = {
  title: { en: 'Live Status', hi: 'लाइव स्थिति', te: 'లైవ్ స్థితి' },
  show: { en: 'Show', hi: 'दिखाएँ', te: 'చూపించు' },
  prompt: {
    en: 'Pick your stations to see which trains are on their way.',
    hi: 'आ रही ट्रेनें देखने के लिए अपने स्टेशन चुनें।',
    te: 'వస్తున్న రైళ్లను చూడటానికి మీ స్టేషన్లు ఎంచుకోండి.',
  },
  running: { en: 'Running now', hi: 'अभी चल रही हैं', te: 'ఇప్పుడు నడుస్తున్నవి' },
  noneRunning: {
    en: 'No trains currently running on this route',
    hi: 'इस रूट पर अभी कोई ट्रेन नहीं चल रही है',
    te: 'ఈ రూట్‌లో ప్రస్తుతం రైళ్లు నడవడం లేదు',
  },
  looking: {
    en: 'Looking for trains…',
    hi: 'ट्रेनें खोजी जा रही हैं…',
    te: 'రైళ్ల కోసం చూస్తున్నాం…',
  },
  unknown: {
    en: 'We cannot tell where the trains are just now.',
    hi: 'अभी पता नहीं चल पा रहा कि ट्रेनें कहाँ हैं।',
    te: 'రైళ్లు ఎక్కడ ఉన్నాయో ఇప్పుడు తెలియడం లేదు.',
  },
  withChange: { en: 'With a change', hi: 'ट्रेन बदलकर', te: 'రైలు మార్పుతో' },
  soonerWithChange: {
    en: 'Sooner with a change',
    hi: 'ट्रेन बदलकर जल्दी पहुँचें',
    te: 'రైలు మారితే త్వరగా',
  },
  later: {
    en: 'Later, from the timetable',
    hi: 'बाद में, समय सारणी के अनुसार',
    te: 'తర్వాత, టైమ్ టేబుల్ ప్రకారం',
  },
} as const;
