import { useNavigation } from '@react-navigation/native';

import { PressableScale } from '../../components/PressableScale';

/**
 * Opens the member's profile on a touch. It is not an accessibility element, which would hide the
 * buttons of the `MemberName` inside it from screen readers.
 */
export function MemberTouchArea({ member, ...pressableProps }) {
  const navigation = useNavigation();
  return (
    <PressableScale
      accessible={false}
      role="none"
      tabIndex={-1}
      onPress={() => navigation.navigate('ProfileDetail', { userId: member.userId })}
      {...pressableProps}
    />
  );
}
