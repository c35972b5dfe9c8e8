import { CHECKLIST_ITEMS } from '@toran/domain/verification';
import { useTranslation } from 'react-i18next';

import { CheckboxRow } from '../../components/CheckboxRow';
import { ListGroup } from '../../components/ListGroup';
import { Text } from '../../components/Text';
import { useDateFormat } from '../../hooks/useDateFormat';

/** Returns `label` as text children, with `value`, which the moderator compares, in bold. */
function emphasizeValue(label, value) {
  const startIndex = value ? label.lastIndexOf(value) : -1;
  if (startIndex === -1) return label;
  return [
    label.slice(0, startIndex),
    <Text key="value" variant="bodyStrong">
      {value}
    </Text>,
    label.slice(startIndex + value.length),
  ];
}

export function ReviewChecklist({ review: { member, pose }, checkedItems, onChange }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useDateFormat();
  const values = {
    firstName: member.firstName,
    birthDate: formatCalendarDate(member.birthDate),
    pose: t(`verification.pose.${pose}`),
  };

  return (
    <ListGroup>
      {CHECKLIST_ITEMS.map(item => (
        <CheckboxRow
          key={item}
          label={emphasizeValue(t(`moderation.review.checklist.${item}`, values), values[item])}
          isChecked={checkedItems.includes(item)}
          onChange={isChecked =>
            onChange(
              isChecked ? [...checkedItems, item] : checkedItems.filter(other => other !== item)
            )
          }
        />
      ))}
    </ListGroup>
  );
}
