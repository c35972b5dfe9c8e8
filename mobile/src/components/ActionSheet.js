import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** A menu that closes itself before it runs an action. Falsy entries of `actions` are skipped. */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <ListGroup>
        {actions.filter(Boolean).map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            caption={action.caption}
            icon={action.icon}
            iconTone={action.isDestructive ? 'error' : 'neutral'}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => runAction(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
