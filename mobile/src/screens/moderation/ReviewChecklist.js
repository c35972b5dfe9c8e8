import { CHECKLIST_ITEMS } from '@toran/domain/verification';
import { useTranslation } from 'react-i18next';

import { CheckboxRow } from '../../components/CheckboxRow';
import { ListGroup } from '../../components/ListGroup';
import { useDateFormat } from '../../hooks/useDateFormat';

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
          label={t(`moderation.review.checklist.${item}`, values)}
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
