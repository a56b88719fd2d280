/** One help page, chosen by the `topic` route parameter. */
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../components/AppText";
import { Screen } from "../components/Screen";
import { ScreenScroll } from "../components/ScreenScroll";
import { HELP_TOPICS } from "./helpTopics";

export function HelpScreen(): ReactNode {
  const { topic: topicId } = useLocalSearchParams<{ topic: string }>();
  const topic = HELP_TOPICS.find(({ id }) => id === topicId);
  if (!topic) return <Redirect href="/settings" />;
  const { title, summary, Content, paragraphs } = topic;
  return (
    <Screen title={title}>
      <ScreenScroll>
        <AppText style={styles.summary}>{summary}</AppText>
        {Content && <Content />}
        {Object.entries(paragraphs).map(([heading, text]) => (
          <View key={heading} style={styles.paragraph}>
            <AppText role="heading" variant="headline">
              {heading}
            </AppText>
            <AppText tone="secondary">{text}</AppText>
          </View>
        ))}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { fontSize: 18, lineHeight: 26 },
  paragraph: { gap: 4 },
});
