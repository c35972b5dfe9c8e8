import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createStyles } from '../styles/createStyles';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionTitle } from './SectionTitle';

/** A card of rows with dividers between them. */
export function ListGroup({ title, caption, children, style, ...cardProps }) {
  const styles = useStyles();
  return (
    <View style={[styles.group, style]}>
      {title ? <SectionTitle title={title} caption={caption} /> : null}
      <Card style={styles.card} {...cardProps}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  group: { gap: spacing.sm },
  card: { paddingVertical: 2 },
}));
