import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Column, Icon, IconButton, Row, Text } from '@/components/ui';
import { radii } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { usePlatform } from '@/platform/services';
import { deleteCompanyLogo, updateCompanyLogo } from '@/services/generated';
import { useCompanyLogo } from '@/services/settings';
import { showErrorToast, useCommand } from '@/services/use-command';

const MAX_LOGO_EDGE = 600;

/** Saves at once, apart from the form around it. */
export function LogoCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { filePicker } = usePlatform();
  const png = useCompanyLogo().data?.png;
  const upload = useCommand(async (uri: string) => updateCompanyLogo({ body: { png: await encodeLogo(uri) } }));
  const removal = useCommand(() => deleteCompanyLogo());
  const chooseLogo = async () => {
    const file = await filePicker.pickFile(['image/png', 'image/jpeg']);
    if (file) upload.run(file.uri);
  };

  return (
    <Card>
      <Row gap="md">
        <View
          style={[
            styles.frame,
            { backgroundColor: png ? colors.labelPaper : colors.input, borderColor: colors.outline },
          ]}
        >
          {png ? (
            <Image
              alt={t('admin.settings.logo')}
              source={`data:image/png;base64,${png}`}
              contentFit="contain"
              style={styles.logo}
            />
          ) : (
            <Icon name="image" size={28} />
          )}
        </View>
        <Column gap="none" flex={1}>
          <Text weight="semibold">{t('admin.settings.logo')}</Text>
          <Text variant="meta" color="textSecondary">
            {t('admin.settings.logoHint')}
          </Text>
        </Column>
        {png ? (
          <IconButton icon="delete" color="danger" label={t('admin.settings.removeLogo')} onPress={removal.run} />
        ) : null}
      </Row>
      <Button
        variant="tonal"
        icon="image-plus"
        label={t('admin.settings.chooseLogo')}
        isPending={upload.isPending}
        onPress={() => void chooseLogo().catch(showErrorToast)}
      />
    </Card>
  );
}

/** Returns the image as a PNG in base64, which keeps its transparency. */
async function encodeLogo(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_LOGO_EDGE)
    context.resize(width > height ? { width: MAX_LOGO_EDGE } : { height: MAX_LOGO_EDGE });
  const image = await context.renderAsync();
  const { base64 = '' } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  return base64;
}

const styles = StyleSheet.create({
  frame: {
    width: 88,
    height: 64,
    borderRadius: radii.control,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  logo: { width: 72, height: 48 },
});
