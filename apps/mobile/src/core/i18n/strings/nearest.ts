export const nearest = {
  search: {
    en: 'Locality or landmark',
    hi: 'इलाका या लैंडमार्क',
    te: 'ప్రాంతం లేదా ల్యాండ్‌మార్క్',
  },
  hint: {
    en: 'Type at least {{number}} letters. The app never asks for your location.',
    hi: 'कम से कम {{number}} अक्षर लिखें। ऐप आपकी लोकेशन कभी नहीं माँगता।',
    te: 'కనీసం {{number}} అక్షరాలు టైప్ చేయండి. యాప్ మీ లొకేషన్‌ను ఎప్పుడూ అడగదు.',
  },
  notFound: {
    en: 'Locality not found. Try a nearby landmark',
    hi: 'इलाका नहीं मिला। पास का कोई लैंडमार्क लिखकर देखें',
    te: 'ప్రాంతం దొరకలేదు. దగ్గరలోని ల్యాండ్‌మార్క్‌తో ప్రయత్నించండి',
  },
  examples: { en: 'Well-known places', hi: 'मशहूर जगहें', te: 'ప్రసిద్ధ ప్రదేశాలు' },
  suggestions: { en: 'Choose a place', hi: 'जगह चुनें', te: 'ప్రదేశం ఎంచుకోండి' },
  otherMatches: {
    en: 'Other matches',
    hi: 'मिलती-जुलती जगहें',
    te: 'సరిపోలే ఇతర ప్రదేశాలు',
  },
  kmFrom: {
    en: '{{km}} from {{station}} station',
    hi: '{{station}} स्टेशन से {{km}}',
    te: '{{station}} స్టేషన్ నుంచి {{km}}',
  },
  isStation: { en: 'MMTS station', hi: 'MMTS स्टेशन', te: 'MMTS స్టేషన్' },
  nearestTo: {
    en: 'Nearest to {{place}}',
    hi: '{{place}} के सबसे नज़दीक',
    te: '{{place}} దగ్గరి స్టేషన్లు',
  },
  wellServed: {
    en: 'Nearest with more trains',
    hi: 'ज़्यादा ट्रेनों वाला नज़दीकी स्टेशन',
    te: 'ఎక్కువ రైళ్లు ఉన్న దగ్గరి స్టేషన్',
  },
  trainsPerDay: {
    en: '{{number}} trains a day',
    hi: 'दिन में {{number}} ट्रेनें',
    te: 'రోజుకు {{number}} రైళ్లు',
  },
  fewTrainsPerDay: {
    en: 'Only {{number}} trains a day',
    hi: 'दिन में सिर्फ़ {{number}} ट्रेनें',
    te: 'రోజుకు {{number}} రైళ్లు మాత్రమే',
  },
  showOnMap: { en: 'Show on map', hi: 'नक्शे पर देखें', te: 'మ్యాప్‌లో చూడండి' },
  method: {
    en: 'Distances are in a straight line. Trains are counted both ways, and fewer may run at weekends.',
    hi: 'दूरियाँ सीधी रेखा में हैं। ट्रेनें दोनों दिशाओं की गिनी गई हैं; शनिवार और रविवार को कम चल सकती हैं।',
    te: 'దూరాలు సరళరేఖలో కొలిచినవి. రెండు వైపుల రైళ్లూ లెక్కలో ఉన్నాయి; శని, ఆదివారాల్లో తక్కువ నడవవచ్చు.',
  },
} as const;
