import type { ArticleDraft } from '../../domain/article';

const en = `Call 139 for any railway help, or 112 in an emergency.

## In an emergency

[Call 112](tel:112), Telangana's emergency number.

## Railway help

[Call 139](tel:139), then press:

- **1** for security or medical help
- **2** for enquiries
- **4** to complain
- **5** for vigilance
- **6** for parcels
- **7** for IRCTC
- **9** for the status of a complaint

## Complain online

[RailMadad](https://railmadad.indianrailways.gov.in) takes complaints on the web.`;

const hi = `रेलवे की किसी भी मदद के लिए 139 पर, और आपात स्थिति में 112 पर फोन करें।

## आपात स्थिति में

[112 पर फोन करें](tel:112)। यह तेलंगाना का आपातकालीन नंबर है।

## रेलवे सहायता

[139 पर फोन करें](tel:139), फिर दबाएँ:

- **1** सुरक्षा या चिकित्सा सहायता
- **2** पूछताछ
- **4** शिकायत
- **5** सतर्कता
- **6** पार्सल
- **7** IRCTC
- **9** शिकायत की स्थिति

## ऑनलाइन शिकायत

[रेल मदद](https://railmadad.indianrailways.gov.in) वेबसाइट पर शिकायत दर्ज कर सकते हैं।`;

const te = `రైల్వే సహాయం కోసం 139కి, అత్యవసరమైతే 112కి ఫోన్ చేయండి.

## అత్యవసర పరిస్థితిలో

[112కి ఫోన్ చేయండి](tel:112). ఇది తెలంగాణ అత్యవసర నంబర్.

## రైల్వే సహాయం

[139కి ఫోన్ చేయండి](tel:139), తర్వాత నొక్కండి:

- **1** భద్రత లేదా వైద్య సహాయం
- **2** విచారణ
- **4** ఫిర్యాదు
- **5** విజిలెన్స్
- **6** పార్సిళ్లు
- **7** IRCTC
- **9** ఫిర్యాదు స్థితి

## ఆన్‌లైన్ ఫిర్యాదు

[రైల్ మదద్](https://railmadad.indianrailways.gov.in) వెబ్‌సైట్‌లో ఫిర్యాదు చేయవచ్చు.`;

export const helplines: ArticleDraft = {
  kind: 'info',
  title: { en: 'Helplines', hi: 'हेल्पलाइन', te: 'హెల్ప్‌లైన్లు' },
  bodyMd: { en, hi, te },
};
