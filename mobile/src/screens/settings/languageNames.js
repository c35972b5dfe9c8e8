/** Each UI language in its own script, so that a reader finds it whatever the current language. */
export const LANGUAGE_NAMES = {
  en: 'English',
  hi: 'हिन्दी',
  gu: 'ગુજરાતી',
  pa: 'ਪੰਜਾਬੀ',
  ta: 'தமிழ்',
  si: 'සිංහල',
};
