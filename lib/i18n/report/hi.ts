import type { Translation } from '@/lib/i18n/translation';

import type { englishReport } from './en';

export const hindiReport: Translation<typeof englishReport> = {
  title: 'वास्तु रिपोर्ट',
  locale: 'hi-IN',
  detail: 'विवरण',
  doorShares: 'चौड़ाई का हिस्सा',
  northRange: 'उत्तर का दायरा',
  allPadas: '32 पद',
  allDirections: '16 दिशाएँ',
  stretches: 'दीवार के हिस्से, द्वार और विवरण',
  bearingsNote: 'दिशा-कोण उत्तर से दक्षिणावर्त नापे गए हैं।',
  wallsNote: 'दीवारों के क्रमांक चित्र में हैं। हर हिस्सा, अंदर से बाहर देखने पर, दीवार के बाएँ सिरे से नापा गया है।',
  continued: '… शेष PDF में',
};
