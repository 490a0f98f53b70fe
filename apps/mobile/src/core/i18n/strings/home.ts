export const home = {
  rightNow: { en: 'Right now', hi: 'अभी', te: 'ఇప్పుడు' },
  planAndLearn: {
    en: 'Plan and learn',
    hi: 'योजना और जानकारी',
    te: 'ప్రణాళిక, సమాచారం',
  },
  following: { en: 'Then {{time}}', hi: 'फिर {{time}}', te: 'తర్వాత {{time}}' },
} as const;
