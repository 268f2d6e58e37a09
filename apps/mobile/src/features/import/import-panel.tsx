import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Column } from '@/components/column';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { deviceReader } from './device-reader';
import type { HealthFileReader } from './health-file-reader';
import { ImportProgress } from './import-progress';
import { ImportSummary } from './import-summary';
import { SampleOffer } from './sample-offer';
import { useFileImport } from './use-file-import';

interface Props {
  /** Called when the member moves on from an import's summary, or has sample data. */
  onDone: () => void;
}

const UNCHANGED = 'Your earlier data is unchanged.';

function FileImport({ reader, onDone }: Props & { reader: HealthFileReader }) {
  const { state, start, cancel } = useFileImport(reader);
  if (state.step === 'reading' || state.step === 'saving') {
    return <ImportProgress {...state} onCancel={cancel} />;
  }
  if (state.step === 'done') {
    return (
      <ImportSummary outcome={state.outcome}>
        <Button label="See your scores" onPress={onDone} />
        <Button label="Import another file" variant="secondary" onPress={start} />
      </ImportSummary>
    );
  }
  return (
    <>
      <Card>
        <Column gap="xs">
          <Text variant="heading" heading={2}>
            Open an Apple Health export
          </Text>
          <Text variant="caption">
            In Health on your iPhone, tap your picture, then Export All Health Data. Choose the zip
            here. It is read on this device and never uploaded.
          </Text>
        </Column>
        {state.step === 'failed' && (
          <Notice tone="error" title="Nothing was imported" message={state.message} />
        )}
        {state.step === 'cancelled' && <Notice title="Import cancelled" message={UNCHANGED} />}
        <Button label="Choose a file" icon="document-outline" onPress={start} />
        <Text variant="caption" color="textTertiary">
          The export’s XML or a health file works too. Importing again doubles nothing.
        </Text>
      </Card>
      <SampleOffer onDone={onDone} />
    </>
  );
}

/** The ways to get data in without a health store: a file, or the sample member. */
export function ImportPanel({ onDone }: Props) {
  return (
    <Column gap="lg">
      {deviceReader ? (
        <FileImport reader={deviceReader} onDone={onDone} />
      ) : (
        <>
          <Notice message="This phone reads its health store, so there is no file to import." />
          <SampleOffer onDone={onDone} />
        </>
      )}
    </Column>
  );
}
