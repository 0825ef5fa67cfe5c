import {useTranslation} from 'react-i18next';

import {DiscardDialog} from '@components/organisms/DiscardDialog';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {StackScreenProps} from '@navigation/routes';
import {ImportFailureMessage} from './partials/ImportFailureMessage';
import {ReadingProgress} from './partials/ReadingProgress';
import {ReviewEditor} from './partials/ReviewEditor';
import {useScreenshotImportScreen} from './useScreenshotImportScreen';

export function ScreenshotImportScreen({
  navigation,
  route,
}: StackScreenProps<'ScreenshotImport'>) {
  const {t} = useTranslation();
  const {
    stage,
    progress,
    review,
    setReview,
    unreadableCount,
    isSaving,
    discardDialog,
    pickScreenshots,
    cancelRead,
    showReview,
    saveCategories,
  } = useScreenshotImportScreen(route.params);

  function renderStage() {
    const layoutProps = {
      title: t('common.importFromScreenshot'),
      onBack: () => navigation.goBack(),
    };
    if (progress || stage === 'start') {
      return (
        <StackScreenLayout {...layoutProps}>
          <ReadingProgress {...progress} onCancel={cancelRead} />
        </StackScreenLayout>
      );
    }
    if (stage === 'review') {
      return (
        <ReviewEditor
          review={review}
          unreadableCount={unreadableCount}
          isSaving={isSaving}
          onChange={setReview}
          onSave={saveCategories}
          onAddScreenshot={pickScreenshots}
          onBack={layoutProps.onBack}
        />
      );
    }
    return (
      <StackScreenLayout {...layoutProps}>
        <ImportFailureMessage
          failure={stage}
          hasOtherText={review.rows.length > 0}
          onPickAgain={pickScreenshots}
          onAddCategory={() => navigation.replace('CategoryEdit', route.params)}
          onShowOtherText={showReview}
        />
      </StackScreenLayout>
    );
  }

  return (
    <>
      {renderStage()}
      {discardDialog && <DiscardDialog {...discardDialog} />}
    </>
  );
}
