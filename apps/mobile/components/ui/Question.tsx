import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, RADIUS } from '@/constants/theme';
import { t } from '@/locales/i18n';
import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { Row } from './Stacks';
import { Text } from './Text';

export interface Question {
  title: string;
  text: string;
  /** The label of the button that goes ahead. */
  confirm: string;
  cancel?: string;
  destructive?: boolean;
  onConfirm(): void;
}

function QuestionDialog({ question, onClose }: { question: Question; onClose(): void }): ReactElement {
  const confirm = (): void => {
    onClose();
    question.onConfirm();
  };
  return (
    <Overlay title={question.title} onClose={onClose}>
      <View style={styles.middle}>
        <Card style={styles.dialog}>
          <ScrollView tabIndex={0} style={styles.words} contentContainerStyle={styles.spaced}>
            <Text variant="heading" role="heading" aria-level={2}>
              {question.title}
            </Text>
            <Text>{question.text}</Text>
          </ScrollView>
          <Row wrap>
            <Button look="outline" grow label={question.cancel ?? t('common.cancel')} onPress={onClose} />
            <Button look={question.destructive ? 'destroy' : 'solid'} grow label={question.confirm} onPress={confirm} />
          </Row>
        </Card>
      </View>
    </Overlay>
  );
}

/** Returns the dialog to render, and the function that asks. */
export function useQuestion(): [dialog: ReactElement | null, ask: (question: Question) => void] {
  const [question, ask] = useState<Question | null>(null);
  return [question && <QuestionDialog question={question} onClose={() => ask(null)} />, ask];
}

const styles = StyleSheet.create({
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: GUTTER, pointerEvents: 'box-none' },
  dialog: { width: '100%', maxWidth: 400, maxHeight: '90%', borderRadius: RADIUS.sheet, padding: 20 },
  words: { flexGrow: 0 },
  spaced: { gap: 12 },
});
