import type { ArticleDraft } from '../../domain/article';

const en = `MMTS trains have ladies' coaches, and help is a phone call away.

## If you feel unsafe or unwell

- [Call 139](tel:139) and press **1** for railway security or medical help.
- [Call 112](tel:112) in any emergency.

## Ladies' coaches

These coaches are for women. Others who enter are fined.

## Dangerous goods

Explosives, flammable goods, gas cylinders and acids are barred from trains.`;

const hi = `MMTS ट्रेनों में महिला डिब्बे होते हैं, और मदद बस एक फोन की दूरी पर है।

## खतरा लगे या तबीयत बिगड़े तो

- रेलवे सुरक्षा या चिकित्सा सहायता के लिए [139 पर फोन करें](tel:139) और **1** दबाएँ।
- किसी भी आपात स्थिति में [112 पर फोन करें](tel:112)।

## महिला डिब्बे

ये डिब्बे महिलाओं के लिए हैं। इनमें चढ़ने वाले दूसरे लोगों पर जुर्माना लगता है।

## खतरनाक सामान

ट्रेन में विस्फोटक, ज्वलनशील सामान, गैस सिलेंडर और तेजाब ले जाना मना है।`;

const te = `MMTS రైళ్లలో మహిళా బోగీలు ఉంటాయి; సహాయం కావాలంటే ఒక్క ఫోన్ చాలు.

## భయంగా లేదా అనారోగ్యంగా ఉంటే

- రైల్వే భద్రత లేదా వైద్య సహాయం కోసం [139కి ఫోన్ చేసి](tel:139) **1** నొక్కండి.
- ఏ అత్యవసర పరిస్థితిలోనైనా [112కి ఫోన్ చేయండి](tel:112).

## మహిళా బోగీలు

ఈ బోగీలు మహిళల కోసమే. ఇతరులు ఎక్కితే జరిమానా విధిస్తారు.

## ప్రమాదకర వస్తువులు

పేలుడు పదార్థాలు, మండే స్వభావం ఉన్న వస్తువులు, గ్యాస్ సిలిండర్లు, యాసిడ్లు రైళ్లలో నిషేధం.`;

export const safety: ArticleDraft = {
  kind: 'info',
  title: { en: 'Safety', hi: 'सुरक्षा', te: 'భద్రత' },
  bodyMd: { en, hi, te },
};
