export const time = {
  weekdays: {
    en: 'Mon,Tue,Wed,Thu,Fri,Sat,Sun',
    hi: 'सोम,मंगल,बुध,गुरु,शुक्र,शनि,रवि',
    te: 'సోమ,మంగళ,బుధ,గురు,శుక్ర,శని,ఆది',
  },
  months: {
    en: 'Jan,Feb,Mar,Apr,May,Jun,Jul,Aug,Sep,Oct,Nov,Dec',
    hi: 'जनवरी,फ़रवरी,मार्च,अप्रैल,मई,जून,जुलाई,अगस्त,सितंबर,अक्टूबर,नवंबर,दिसंबर',
    te: 'జనవరి,ఫిబ్రవరి,మార్చి,ఏప్రిల్,మే,జూన్,జూలై,ఆగస్టు,సెప్టెంబర్,అక్టోబర్,నవంబర్,డిసెంబర్',
  },
  today: { en: 'Today', hi: 'आज', te: 'ఈరోజు' },
  tomorrow: { en: 'Tomorrow', hi: 'कल', te: 'రేపు' },
  minutes: {
    en: '{{minutes}} min',
    hi: '{{minutes}} मिनट',
    te: '{{minutes}} ని.',
  },
  hours: { en: '{{hours}} h', hi: '{{hours}} घं.', te: '{{hours}} గం.' },
  hoursAndMinutes: {
    en: '{{hours}} h {{minutes}} min',
    hi: '{{hours}} घं. {{minutes}} मिनट',
    te: '{{hours}} గం. {{minutes}} ని.',
  },
  countdown: {
    en: 'In {{duration}}',
    hi: '{{duration}} में',
    te: 'ఇంకా {{duration}}',
  },
  due: { en: 'Due', hi: 'अभी', te: 'ఇప్పుడు' },
} as const;

export const status = {
  live: { en: 'Live', hi: 'लाइव', te: 'లైవ్' },
  onTime: { en: 'On time', hi: 'समय पर', te: 'సమయానికి' },
  early: {
    en: '{{duration}} early',
    hi: 'समय से {{duration}} पहले',
    te: '{{duration}} ముందుగా',
  },
  late: {
    en: '{{duration}} late',
    hi: '{{duration}} लेट',
    te: '{{duration}} ఆలస్యం',
  },
  scheduled: { en: 'Scheduled', hi: 'निर्धारित', te: 'షెడ్యూల్' },
  cancelled: { en: 'Cancelled', hi: 'रद्द', te: 'రద్దు' },
  cancelledAsOf: {
    en: 'Cancelled, as of {{time}}',
    hi: 'रद्द, {{time}} की जानकारी',
    te: 'రద్దు, {{time}} నాటికి',
  },
  outdated: {
    en: 'may be outdated',
    hi: 'जानकारी पुरानी हो सकती है',
    te: 'పాత సమాచారం కావచ్చు',
  },
} as const;
