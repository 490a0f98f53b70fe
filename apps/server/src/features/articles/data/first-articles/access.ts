import type { ArticleDraft } from '../../domain/article';

const en = `Four main stations have ramps, an accessible toilet and wheelchairs to borrow.

## Stations

- Secunderabad
- Hyderabad
- Kacheguda
- Lingampalli

We do not know about other stations. [Call 139](tel:139) to ask before you go.

## What they have

- Ramps
- Reserved parking
- An accessible toilet
- A help desk

## Borrowing a wheelchair

Ask the **deputy station manager**, who lends one against an identity card.`;

const hi = `चार मुख्य स्टेशनों पर रैंप, दिव्यांग-अनुकूल शौचालय और व्हीलचेयर की सुविधा है।

## स्टेशन

- सिकंदराबाद
- हैदराबाद
- काचीगुडा
- लिंगमपल्ली

बाकी स्टेशनों की जानकारी हमारे पास नहीं है। जाने से पहले [139 पर फोन करके](tel:139) पूछ लें।

## सुविधाएँ

- रैंप
- आरक्षित पार्किंग
- दिव्यांग-अनुकूल शौचालय
- सहायता डेस्क

## व्हीलचेयर लेना

**उप स्टेशन प्रबंधक** से माँगें। पहचान पत्र देने पर व्हीलचेयर मिलती है।`;

const te = `నాలుగు ప్రధాన స్టేషన్లలో ర్యాంపులు, దివ్యాంగుల టాయిలెట్, వీల్‌చైర్లు ఉన్నాయి.

## స్టేషన్లు

- సికింద్రాబాద్
- హైదరాబాద్
- కాచిగూడ
- లింగంపల్లి

మిగతా స్టేషన్ల సమాచారం మా దగ్గర లేదు. వెళ్లే ముందు [139కి ఫోన్ చేసి](tel:139) అడగండి.

## సౌకర్యాలు

- ర్యాంపులు
- ప్రత్యేక పార్కింగ్
- దివ్యాంగుల టాయిలెట్
- సహాయ కేంద్రం

## వీల్‌చైర్ కావాలంటే

**డిప్యూటీ స్టేషన్ మేనేజర్‌ను** అడగండి. గుర్తింపు కార్డు ఇస్తే వీల్‌చైర్ ఇస్తారు.`;

export const access: ArticleDraft = {
  kind: 'info',
  title: {
    en: 'Wheelchairs and access',
    hi: 'व्हीलचेयर और सुगम्यता',
    te: 'వీల్‌చైర్లు, దివ్యాంగుల సౌకర్యాలు',
  },
  bodyMd: { en, hi, te },
};
