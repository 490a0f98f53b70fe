export const stations = {
  from: { en: 'From', hi: 'कहाँ से', te: 'ఎక్కడి నుంచి' },
  to: { en: 'To', hi: 'कहाँ तक', te: 'ఎక్కడికి' },
  pair: {
    en: '{{from}} to {{to}}',
    hi: '{{from}} से {{to}}',
    te: '{{from}} నుంచి {{to}}',
  },
  choose: { en: 'Choose a station', hi: 'स्टेशन चुनें', te: 'స్టేషన్ ఎంచుకోండి' },
  search: {
    en: 'Station name or code',
    hi: 'स्टेशन का नाम या कोड',
    te: 'స్టేషన్ పేరు లేదా కోడ్',
  },
  swap: {
    en: 'Swap stations',
    hi: 'स्टेशन आपस में बदलें',
    te: 'స్టేషన్లను అటూ ఇటూ మార్చండి',
  },
  twinCities: { en: 'Twin cities', hi: 'जुड़वाँ शहर', te: 'జంట నగరాలు' },
  outerLines: { en: 'Outer lines', hi: 'बाहरी लाइनें', te: 'శివారు లైన్లు' },
  noMatch: {
    en: 'No MMTS station has that name',
    hi: 'इस नाम का कोई MMTS स्टेशन नहीं है',
    te: 'ఆ పేరుతో MMTS స్టేషన్ లేదు',
  },
  mustDiffer: {
    en: 'Choose two different stations',
    hi: 'दो अलग-अलग स्टेशन चुनें',
    te: 'రెండు వేర్వేరు స్టేషన్లు ఎంచుకోండి',
  },
} as const;
