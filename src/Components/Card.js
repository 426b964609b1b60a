import { makeStyles } from '@rneui/themed';
import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { RADII } from '../Themes/metrics';

export const Card = ({ style, ...viewProps }) => {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
};

/** A card of rows with a divider between them. */
export const ListCard = ({ children }) => {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
};

/** One row of a ListCard, for virtualised lists that render each row separately. */
export const CardSegment = ({ isFirst, isLast, children }) => {
  const styles = useStyles();
  return (
    <Card
      style={[
        styles.list,
        !isFirst && styles.openTop,
        !isLast && styles.openBottom,
      ]}
    >
      {!isFirst && <View style={styles.divider} />}
      {children}
    </Card>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  card: {
    padding: 16,
    backgroundColor: colors.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  list: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.border },
  openTop: {
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  openBottom: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
}));
