import type { Translation } from '@/lib/i18n/translation';

import type { englishReport } from './en';

export const hindiReport: Translation<typeof englishReport> = {
  title: 'वास्तु रिपोर्ट',
  locale: 'hi-IN',
  preparedBy: 'तैयारकर्ता',
  directionsAndRooms: 'दिशाएँ और कमरे',
  padasAndDoors: 'पद और द्वार',
  roomShares: 'कहाँ है',
  doorShares: 'चौड़ाई का हिस्सा और उत्तर का दायरा',
  doorPlace: 'दीवार में स्थान',
  allPadas: '32 पद',
  allDirections: '16 दिशाएँ',
  stretches: 'दीवार के हिस्से: बाहर देखते हुए, बाएँ सिरे से',
  bearingsNote: 'दिशा-कोण उत्तर से दक्षिणावर्त नापे गए हैं।',
  wallsNote: 'हर दीवार का क्रमांक गहरे चौकोर में है। बायाँ और दायाँ अंदर से बाहर देखते हुए माने गए हैं।',
  cutShort: '… शेष इस चित्र में नहीं समाता',
};
