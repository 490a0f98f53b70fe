export const settings = {
  defaultTerminal: {
    en: 'Default terminal',
    hi: 'डिफ़ॉल्ट टर्मिनल',
    te: 'డిఫాల్ట్ టెర్మినల్',
  },
} as const;

export const saved = {
  title: { en: 'Saved routes', hi: 'सेव किए रूट', te: 'సేవ్ చేసిన రూట్లు' },
  empty: {
    en: 'Save a route from Live Status to see it here',
    hi: 'लाइव स्थिति से कोई रूट सेव करें, वह यहाँ दिखेगा',
    te: 'లైవ్ స్థితిలో రూట్ సేవ్ చేస్తే ఇక్కడ కనిపిస్తుంది',
  },
  notRead: {
    en: 'Your saved routes could not be opened.',
    hi: 'आपके सेव किए रूट खुल नहीं सके।',
    te: 'మీరు సేవ్ చేసిన రూట్లు తెరుచుకోలేదు.',
  },
  save: { en: 'Save this route', hi: 'यह रूट सेव करें', te: 'ఈ రూట్ సేవ్ చేయండి' },
  done: { en: 'Saved to Home', hi: 'होम पर सेव हो गया', te: 'హోమ్‌లో సేవ్ అయింది' },
  duplicate: { en: 'Already saved', hi: 'पहले से सेव है', te: 'ఇప్పటికే సేవ్ అయింది' },
  full: {
    en: 'You can save up to {{limit}} routes. Delete one in Settings first.',
    hi: 'आप {{limit}} रूट तक सेव कर सकते हैं। पहले सेटिंग में कोई एक हटाएँ।',
    te: 'గరిష్ఠంగా {{limit}} రూట్లు సేవ్ చేయవచ్చు. ముందు సెట్టింగ్‌లలో ఒకటి తొలగించండి.',
  },
  stationGone: {
    en: 'A station on this route is no longer served',
    hi: 'इस रूट के एक स्टेशन पर अब ट्रेन नहीं रुकती',
    te: 'ఈ రూట్‌లోని ఒక స్టేషన్‌లో ఇప్పుడు రైళ్లు ఆగవు',
  },
  moveUp: { en: 'Move up', hi: 'ऊपर ले जाएँ', te: 'పైకి జరపండి' },
  moveDown: { en: 'Move down', hi: 'नीचे ले जाएँ', te: 'కిందికి జరపండి' },
  rename: { en: 'Rename', hi: 'नाम बदलें', te: 'పేరు మార్చండి' },
  name: { en: 'Route name', hi: 'रूट का नाम', te: 'రూట్ పేరు' },
  keepName: { en: 'Save', hi: 'सेव करें', te: 'సేవ్ చేయండి' },
  delete: { en: 'Delete', hi: 'हटाएँ', te: 'తొలగించండి' },
  deleted: { en: 'Route deleted', hi: 'रूट हटा दिया गया', te: 'రూట్ తొలగించాం' },
  undo: { en: 'Undo', hi: 'वापस लाएँ', te: 'తిరిగి తీసుకురండి' },
} as const;
