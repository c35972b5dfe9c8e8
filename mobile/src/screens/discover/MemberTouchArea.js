import { useNavigation } from '@react-navigation/native';

import { TouchArea } from '../../components/TouchArea';

/** Opens the member's profile on a touch. Screen readers use the `MemberName` inside it. */
export function MemberTouchArea({ member, ...pressableProps }) {
  const navigation = useNavigation();
  return (
    <TouchArea
      onPress={() => navigation.navigate('ProfileDetail', { userId: member.userId })}
      {...pressableProps}
    />
  );
}
