/** Raised surfaces: a padded card, and a list whose rows are divided by hairlines. */
import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { RADIUS_PT } from "../styles/tokens";

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.surface, styles.padded, style]} />;
}

export function ListCard({ style, children, ...props }: ViewProps): ReactNode {
  return (
    <View {...props} style={[styles.surface, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  surface: {
    backgroundColor: theme.surface.raised,
    borderCurve: "continuous",
    borderRadius: RADIUS_PT.card,
    overflow: "hidden",
  },
  padded: { gap: 12, padding: 16 },
  divider: {
    backgroundColor: theme.border.hairline,
    height: StyleSheet.hairlineWidth,
    marginLeft: 16,
  },
}));
