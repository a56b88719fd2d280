/** A titled group of controls. */
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "./AppText";

type SectionProps = { title: string; footer?: string; children: ReactNode };

export function Section({ title, footer, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="metadata" tone="secondary">
        {title}
      </AppText>
      {children}
      {footer !== undefined && (
        <AppText variant="detail" tone="secondary">
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
});
