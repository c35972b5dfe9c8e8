import { useSession } from '../../contexts/SessionContext';

const REGULAR_VARIANTS = { name: 'bodyStrong', body: 'body', caption: 'caption' };
const LARGE_VARIANTS = { name: 'bodyLargeStrong', body: 'bodyLarge', caption: 'secondary' };

/** Returns `Text` variants by purpose, one size larger for a family-only account. */
export function useTextVariants() {
  return useSession().profile ? REGULAR_VARIANTS : LARGE_VARIANTS;
}
