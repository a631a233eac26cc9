import { findRegistration, type Plan } from "@kerf/planning";
import { router, Stack } from "expo-router";
import Images from "lucide-react-native/icons/images";
import Share from "lucide-react-native/icons/share";
import { Fragment, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { IconButton } from "../../components/ui/IconButton";
import { BottomPanel } from "../editor/BottomPanel";
import { ComparePanel } from "./ComparePanel";
import { ComparisonLoader } from "./ComparisonLoader";
import type { ChosenImageIds, ComparisonPair } from "./comparisonPair";
import type { ComparisonOptions } from "./comparisonView";
import { OverlayView } from "./OverlayView";
import { PairSheet } from "./PairSheet";
import { SideBySideView } from "./SideBySideView";

const DEFAULT_OPTIONS: ComparisonOptions = {
  mode: "overlay",
  opacityPercent: 50,
  preopView: "plan",
};

export function CompareScreen({ projectId }: { projectId: string }): ReactElement {
  const [chosenIds, setChosenIds] = useState<ChosenImageIds>({});
  return (
    <ComparisonLoader projectId={projectId} chosenIds={chosenIds}>
      {(pair, plans) => <Comparison pair={pair} plans={plans} onChoose={setChosenIds} />}
    </ComparisonLoader>
  );
}

interface ComparisonProps {
  pair: ComparisonPair;
  plans: Plan[];
  onChoose: (imageIds: ChosenImageIds) => void;
}

function Comparison({ pair, plans, onChoose }: ComparisonProps): ReactElement {
  const { t } = useTranslation();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [panelHeight, setPanelHeight] = useState<number | null>(null);
  const [isPairSheetOpen, setIsPairSheetOpen] = useState(false);
  const preop = pair.preop.image;
  const postop = pair.postop.image;
  const { mode, opacityPercent, preopView } = options;
  const projectPath = `/projects/${preop.projectId}`;
  const pairQuery = `preopId=${preop.id}&postopId=${postop.id}&preopView=${preopView}`;
  const shareQuery = `format=png&${pairQuery}&mode=${mode}&opacity=${opacityPercent}`;

  return (
    <Screen appearance="dark">
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ScreenHeader
        title={t("compare.title")}
        subtitle={t(findRegistration(preop, postop) ? "compare.aligned" : "compare.notAligned")}
        actions={
          <>
            <IconButton
              icon={Images}
              label={t("compare.chooseImages")}
              onPress={() => setIsPairSheetOpen(true)}
            />
            <IconButton
              icon={Share}
              label={t("compare.share")}
              onPress={() => router.navigate(`${projectPath}/share?${shareQuery}`)}
            />
          </>
        }
      />
      <Fragment key={preop.id}>
        {mode === "overlay" ? (
          <OverlayView pair={pair} options={options} bottomInset={panelHeight} />
        ) : (
          <SideBySideView pair={pair} preopView={preopView} bottomInset={panelHeight} />
        )}
      </Fragment>
      <BottomPanel onHeightChange={setPanelHeight}>
        <ComparePanel
          pair={pair}
          options={options}
          onOptionsChange={(changes) => setOptions((current) => ({ ...current, ...changes }))}
          onAlignPress={() => router.navigate(`${projectPath}/align?${pairQuery}`)}
        />
      </BottomPanel>
      <PairSheet
        isOpen={isPairSheetOpen}
        plans={plans}
        pair={pair}
        onChoose={({ phase, id }) => onChoose({ preop: preop.id, postop: postop.id, [phase]: id })}
        onClose={() => setIsPairSheetOpen(false)}
      />
    </Screen>
  );
}
