export const GENDERS = ['woman', 'man', 'non_binary'];
export const TRADITIONS = ['hindu', 'buddhist', 'jain', 'sikh', 'other'];
export const INTENTS = ['match', 'friends', 'community'];
export const DIETS = ['vegetarian', 'vegan', 'jain_veg', 'eggetarian', 'non_veg'];
export const DRINKING_HABITS = ['no', 'social', 'yes'];

// In zodiac order: index × 30° is the start of the sign, and index % 4 is its element.
export const ZODIAC_SIGNS = [
  'aries',
  'taurus',
  'gemini',
  'cancer',
  'leo',
  'virgo',
  'libra',
  'scorpio',
  'sagittarius',
  'capricorn',
  'aquarius',
  'pisces',
];

// ISO 639 codes of the languages that a profile can list.
export const SPOKEN_LANGUAGES = [
  'en',
  'hi',
  'gu',
  'pa',
  'ta',
  'te',
  'bn',
  'mr',
  'kn',
  'ml',
  'si',
  'ne',
  'or',
  'sd',
  'ur',
  'bo',
  'th',
  'my',
  'vi',
  'zh',
  'ja',
  'ko',
  'km',
  'fr',
  'de',
  'es',
  'sw',
];

export const LIFESTYLE_TAGS = [
  'seva',
  'meditation',
  'yoga',
  'devotional_music',
  'festivals',
  'family_time',
  'cooking',
  'travel',
  'hiking',
  'fitness',
  'cricket',
  'football',
  'dance',
  'music',
  'films',
  'reading',
  'art',
  'photography',
  'gardening',
  'pets',
  'technology',
  'business',
];

export const UI_LANGUAGE_CODES = ['en', 'hi', 'gu', 'pa', 'ta', 'si'];
