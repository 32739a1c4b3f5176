import { defineStrings } from '@/lib/i18n/strings';

const LIBRARIES =
  'React, React Native, Expo, NativeWind, Tailwind CSS, TanStack Query, XState, Zustand, Zod, axios, noble-curves, Papa Parse, read-excel-file, write-excel-file, fflate, big.js, Sanscript, Ionicons, Gesture Handler, Reanimated, react-native-svg, react-native-android-widget, react-native-webview, react-native-view-shot, react-native-uuid, Async Storage, Astronomy Engine, Fastify, Piscina, Workbox (MIT); MediaPipe Hands, LiteRT, sharp, prom-client, idb-keyval (Apache); lru-cache (Blue Oak); libvips (LGPL); tz-lookup (Creative Commons Zero); Noto Sans Devanagari (SIL Open Font License)';

export const aboutStrings = defineStrings({
  en: {
    privacy: {
      title: 'Privacy',
      passages: {
        device: {
          heading: 'Your records stay with you',
          text: 'There are no accounts, adverts or trackers. Reminders, saved palm readings, your name and gotra, your city and your settings are kept on this device. They leave it only in a file or message that you choose to share, or in your phone’s own backup. So too with your family’s birth details: charts and matching are worked out here, and nothing of them reaches our server.',
        },
        server: {
          heading: 'What reaches our server',
          text: 'While it is in use, the app asks our server for horoscopes once a day, and about every six hours for a newer calendar. It asks for exchange rates, and the chosen currency’s chart, when it shows them. All twelve signs are fetched together, so the server does not learn yours. Like any server it sees your internet address, which it does not log.',
        },
        palm: {
          heading: 'Palm photos',
          text: 'A photo is sent only after you agree, made smaller and without its location or other details. The server reads it in memory and keeps nothing.',
        },
        location: {
          heading: 'Location',
          text: 'If you allow it, your location is used once to find your time zone, on this device. It is neither stored nor sent.',
        },
        calendar: {
          heading: 'Your phone’s calendar',
          text: 'If you ask, your reminders are copied into a calendar of our own, which other apps with calendar access can read and an iPhone may keep in iCloud. We read no other calendar’s events.',
        },
        erase: {
          heading: 'Deleting',
          text: 'You can delete any one person, reminder or reading. “Delete all local data” in Settings removes everything.',
        },
      },
    },
    credits: {
      title: 'Credits',
      passages: {
        calendar: {
          heading: 'Calendar and festivals',
          text: 'Month lengths, festival dates and the figures that we check against were published by Hamro Patro, Nepali Patro, Ratopati and the Nepali Calendar website (nepalicalendar.rat32.com), and by open-source date converters.',
        },
        muhurats: {
          heading: 'Muhurats and holidays',
          text: 'Muhurat dates and festival saits come from the Nepal Panchanga Nirnayak Bikas Samiti, Surya Panchanga, Ratopati and the Nepali Calendar website. Holidays come from the notices of the Ministry of Home Affairs. None of them has endorsed this app.',
        },
        other: {
          heading: 'Other data',
          text: 'Exchange rates follow Nepal Rastra Bank’s table. Time zones come from the IANA database and the names of countries and zones are adapted from the Unicode CLDR. The verses are ancient, and each names its scripture.',
        },
        libraries: {
          heading: 'Software and type',
          text: `${LIBRARIES}. The look owes much to the Vedic Patro app.`,
        },
      },
    },
  },
  ne: {
    privacy: {
      title: 'गोपनीयता',
      passages: {
        device: {
          heading: 'तपाईंको विवरण तपाईंसँगै',
          text: 'यसमा खाता, विज्ञापन वा ट्र्याकर छैन। सम्झना, हस्तरेखाका फलादेश, नाम र गोत्र, सहर र सेटिङ यही उपकरणमा रहन्छन्। तपाईं आफैंले पठाएको फाइल वा सन्देश र फोनको आफ्नै ब्याकअपबाहेक ती अन्त कतै जाँदैनन्। परिवारको जन्मविवरण पनि यसै गरी रहन्छ। कुण्डली र गुण मिलानको गणना यहीं हुन्छ, केही पनि हाम्रो सर्भरमा पुग्दैन।',
        },
        server: {
          heading: 'हाम्रो सर्भरमा के पुग्छ',
          text: 'राशिफलका लागि दिनमा एक पटक, विनिमय दर र रोजेको मुद्राको ग्राफ देखाउँदा, अनि नयाँ पात्रो आए-नआएको हेर्न (एप चलाएका बेला) करिब छ-छ घण्टामा एपले हाम्रो सर्भरलाई सोध्छ। बाह्रै राशि एकसाथ ल्याइने भएकाले सर्भरलाई तपाईंको राशि थाहा हुँदैन। अरू सर्भरले जस्तै यसले तपाईंको इन्टरनेट ठेगाना देख्छ, तर त्यसको अभिलेख राख्दैन।',
        },
        palm: {
          heading: 'हातको फोटो',
          text: 'तपाईंले सहमति दिएपछि मात्र फोटो सानो बनाएर, स्थान र अरू विवरण हटाएर पठाइन्छ। सर्भरले त्यसलाई पढ्छ मात्र, केही पनि राख्दैन।',
        },
        location: {
          heading: 'स्थान',
          text: 'तपाईंले अनुमति दिनुभयो भने समय क्षेत्र पत्ता लगाउन यही उपकरणमा एक पटक स्थान प्रयोग हुन्छ। त्यो कतै राखिँदैन, पठाइँदैन।',
        },
        calendar: {
          heading: 'फोनको क्यालेन्डर',
          text: 'तपाईंले रोजेमा सम्झनाहरू फोनमा हाम्रो छुट्टै क्यालेन्डरमा राखिन्छन्। क्यालेन्डरको अनुमति पाएका अरू एपले त्यो पढ्न सक्छन्, र आइफोनले आइक्लाउडमा राख्न सक्छ। अरू क्यालेन्डरका कार्यक्रम हामी पढ्दैनौं।',
        },
        erase: {
          heading: 'मेटाउने तरिका',
          text: 'जुनसुकै सदस्यको विवरण, सम्झना वा फलादेश छुट्टाछुट्टै मेटाउन सकिन्छ। सेटिङको “सबै डेटा मेटाउनुहोस्” ले सबै कुरा हटाउँछ।',
        },
      },
    },
    credits: {
      title: 'आभार',
      passages: {
        calendar: {
          heading: 'पात्रो र चाडपर्व',
          text: 'महिनाका दिनको सङ्ख्या, चाडपर्वका मिति र हामीले भिडाएका विवरण “हाम्रो पात्रो”, “नेपाली पात्रो”, रातोपाटी, नेपाली क्यालेन्डर वेबसाइट (nepalicalendar.rat32.com) र खुला स्रोतका मिति रूपान्तरकले प्रकाशित गरेका हुन्।',
        },
        muhurats: {
          heading: 'साइत र बिदा',
          text: 'साइतहरू नेपाल पञ्चाङ्ग निर्णायक विकास समिति, सूर्य पञ्चाङ्ग, रातोपाटी र नेपाली क्यालेन्डर वेबसाइटबाट लिइएका हुन्। बिदा गृह मन्त्रालयका सूचनाअनुसार छन्। यीमध्ये कसैले पनि यो एपलाई अनुमोदन गरेको छैन।',
        },
        other: {
          heading: 'अन्य डेटा',
          text: 'विनिमय दर नेपाल राष्ट्र बैंकको तालिकाअनुसार हुन्छ। समय क्षेत्र IANA बाट लिइएका हुन् भने देश र समय क्षेत्रका नाम Unicode CLDR मा आधारित छन्। मन्त्र र श्लोक प्राचीन हुन् र प्रत्येकको ग्रन्थ खुलाइएको छ।',
        },
        libraries: { heading: 'सफ्टवेयर र फन्ट', text: `${LIBRARIES}। यसको रूपरङ वैदिक पात्रो एपबाट प्रेरित छ।` },
      },
    },
  },
});
