export const routes = {
  stationCount: {
    en: '{{number}} stations',
    hi: '{{number}} स्टेशन',
    te: '{{number}} స్టేషన్లు',
  },
  changeOver: {
    en: 'Change-over station',
    hi: 'ट्रेन बदलने का स्टेशन',
    te: 'రైలు మారే స్టేషన్',
  },
  trainsTowards: {
    en: 'Trains towards {{station}}',
    hi: '{{station}} की ओर ट्रेनें',
    te: '{{station}} వైపు రైళ్లు',
  },
  startsFrom: {
    en: '{{time}} from {{station}}',
    hi: '{{time}} बजे {{station}} से',
    te: '{{time}} గంటలకు {{station}} నుంచి',
  },
  kmNote: {
    en: 'Distances are measured along the mapped track. Fares use the railway’s own.',
    hi: 'दूरियाँ नक्शे पर पटरी के साथ मापी गई हैं। किराया रेलवे की अपनी दूरी से बनता है।',
    te: 'ఈ దూరాలు మ్యాప్‌లో ట్రాక్ వెంట కొలిచినవి. చార్జీలకు రైల్వే దూరాలే ఆధారం.',
  },
} as const;
