import { useQuery } from '@tanstack/react-query';
import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { prepareScanner } from '@/platform/scanner/prepare-scanner';
import { radius, useColors } from '@/theme';

const FOOD_CODES: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

export function BarcodeCamera({ onScan }: { onScan: (code: string) => void }) {
  const colors = useColors();
  const [permission, askPermission] = useCameraPermissions();
  const [failed, setFailed] = useState(false);
  const scanner = useQuery({
    queryKey: ['scanner'],
    queryFn: () => prepareScanner().then(() => true),
    staleTime: Infinity,
  });

  if (failed || scanner.isError) {
    return (
      <Notice
        icon="videocam-off-outline"
        message="The camera could not start. You can still type the barcode."
      />
    );
  }
  if (permission?.status === 'denied') {
    const ask = { label: 'Ask again', onPress: () => void askPermission() };
    return (
      <Notice
        icon="videocam-off-outline"
        message="The camera is not available. Allow it in your settings, or type the barcode."
        action={permission.canAskAgain ? ask : undefined}
      />
    );
  }
  if (permission?.status === 'undetermined') {
    return (
      <Card>
        <EmptyState
          icon="barcode-outline"
          title="Scan with the camera"
          message="The picture stays on this device."
        >
          <Button label="Allow camera" onPress={() => void askPermission()} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <>
      <View
        role="img"
        aria-label="Camera view"
        style={[styles.finder, { backgroundColor: colors.card }]}
      >
        {permission && scanner.isSuccess && (
          <CameraView
            facing="back"
            barcodeScannerSettings={FOOD_CODES}
            onBarcodeScanned={({ data }) => onScan(data)}
            onMountError={() => setFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={[styles.guide, { borderColor: colors.accent }]} />
      </View>
      <Text variant="caption" align="center">
        Hold the barcode inside the frame.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  finder: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  guide: { width: '76%', height: '50%', borderWidth: 2, borderRadius: radius.card },
});
