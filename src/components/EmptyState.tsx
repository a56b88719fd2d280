/** What a screen shows in place of its content: nothing yet, no results, or a failure. */
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { RADIUS_PT } from "../styles/tokens";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <Icon name={icon} size={26} tone="secondary" />
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText tone="secondary" style={styles.text}>
        {message}
      </AppText>
      {action && <Button {...action} variant="secondary" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { alignItems: "center", flexGrow: 1, gap: 8, justifyContent: "center", padding: 32 },
  icon: {
    backgroundColor: theme.surface.raised,
    borderCurve: "continuous",
    borderRadius: RADIUS_PT.card,
    marginBottom: 10,
    padding: 19,
  },
  text: { maxWidth: 300, textAlign: "center" },
  action: { marginTop: 14 },
}));
