import { AGE_MESSAGES, judgeAge, MINIMUM_AGE, type AgeVerdict } from '@recovery/contract/rules';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Column } from '@/components/column';
import { TextBox } from '@/components/form/text-box';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';

export interface AgeFormProps {
  initialYear?: number;
  onAdult: (birthYear: number) => void;
}

export function AgeForm({ initialYear, onAdult }: AgeFormProps) {
  const [text, setText] = useState(String(initialYear ?? ''));
  const [verdict, setVerdict] = useState<AgeVerdict>();
  const birthYear = Number(text);

  function judge() {
    const found = judgeAge(birthYear, new Date().getFullYear());
    if (found === 'adult') onAdult(birthYear);
    else setVerdict(found);
  }

  return (
    <Column>
      <TextBox
        label="Year of birth"
        placeholder="YYYY"
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setVerdict(undefined);
        }}
        onSubmitEditing={judge}
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="go"
        error={verdict === 'not-a-birth-year' ? AGE_MESSAGES[verdict] : undefined}
      />
      {verdict === 'too-young' && (
        <Notice tone="error" title="You can’t join yet" message={AGE_MESSAGES[verdict]} />
      )}
      {verdict === 'turns-18' ? (
        <Column role="alert">
          <Text variant="strong">Have you had your {MINIMUM_AGE}th birthday yet?</Text>
          <Button label={`Yes, I am ${MINIMUM_AGE}`} onPress={() => onAdult(birthYear)} />
          <Button label="Not yet" variant="secondary" onPress={() => setVerdict('too-young')} />
        </Column>
      ) : (
        <Button label="Continue" onPress={judge} disabled={verdict === 'too-young'} />
      )}
      <Text variant="caption" color="textTertiary" align="center">
        For general wellness only. Not a medical device.
      </Text>
    </Column>
  );
}
