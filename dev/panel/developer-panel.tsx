import { Button } from "@dabba/ui/elements/button";
import { Chip } from "@dabba/ui/elements/chip";
import { Input } from "@dabba/ui/elements/input";
import { Screen, ScreenBody } from "@dabba/ui/elements/screen";
import { ScreenTitle } from "@dabba/ui/elements/screen-title";
import { Text } from "@dabba/ui/elements/text";
import { type Href, router } from "expo-router";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { DATA_SETS } from "../sample-data/data-sets";
import type { DevServices } from "./dev-services";
import { useDeveloperOptions } from "./option-store";
import { OPTION_LABELS, OPTION_NAMES, OPTION_VALUES, PERMISSION_NAMES } from "./options";
import { usePanelActions } from "./use-panel-actions";

const STATUS_TEXTS = {
  idle: "A data set replaces all stored data",
  pending: "Writing…",
  success: "Write complete",
  error: "Write failed",
};

/** Every absolute path has a route, because the not-found screen matches the unknown ones. */
function isRoutePath(text: string): text is Extract<Href, string> {
  return text.startsWith("/");
}

function openPath(text: string) {
  if (isRoutePath(text)) router.navigate(text);
}

interface DeveloperPanelProps {
  services: DevServices;
  onClose?: () => void;
}

export function DeveloperPanel({ services, onClose }: DeveloperPanelProps) {
  const { storeClient, permissions } = services;
  const options = useDeveloperOptions();
  const { status, error, selectDataSet, selectPro, selectOption } = usePanelActions(services);
  const isWriting = status === "pending";
  const optionNames = OPTION_NAMES.filter(
    (name) => permissions || !PERMISSION_NAMES.some((permission) => permission === name),
  );

  return (
    <Screen>
      <ScreenTitle
        title="Developer"
        subtitle={STATUS_TEXTS[status]}
        action={
          onClose && <Button label="Close" variant="secondary" size="small" onPress={onClose} />
        }
      />
      <ScreenBody keyboardShouldPersistTaps="handled">
        {error && (
          <Text numberOfLines={6} className="text-destructive-foreground">
            {String(error.cause ?? error)}
          </Text>
        )}
        <Input
          label="Open a path"
          placeholder="Open a path, such as /blends/keema"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={({ nativeEvent }) => openPath(nativeEvent.text.trim())}
        />
        <ChipGroup label="Data set" role="group">
          {Object.values(DATA_SETS).map((dataSet) => (
            <Chip
              key={dataSet.label}
              label={dataSet.label}
              disabled={isWriting}
              onPress={() => selectDataSet(dataSet)}
            />
          ))}
        </ChipGroup>
        <ChipGroup label="Pro" role="group">
          <Chip label="Pro on" disabled={isWriting} onPress={() => selectPro(true)} />
          <Chip label="Pro off" disabled={isWriting} onPress={() => selectPro(false)} />
          <Chip
            label="Approve purchase"
            onPress={() => storeClient.updateTransaction("purchased")}
          />
          <Chip label="Refund purchase" onPress={() => storeClient.updateTransaction("refunded")} />
        </ChipGroup>
        {optionNames.map((name) => (
          <ChipGroup key={name} label={OPTION_LABELS[name]} role="radiogroup">
            {OPTION_VALUES[name].map((value) => (
              <Chip
                key={value}
                label={value}
                isSelected={options[name] === value}
                onPress={() => selectOption(name, value)}
              />
            ))}
          </ChipGroup>
        ))}
      </ScreenBody>
    </Screen>
  );
}

function ChipGroup({
  label,
  role,
  children,
}: PropsWithChildren<{ label: string; role: "group" | "radiogroup" }>) {
  return (
    <View>
      <Text variant="overline" className="px-1">
        {label}
      </Text>
      <View role={role} aria-label={label} className="flex-row flex-wrap gap-x-2">
        {children}
      </View>
    </View>
  );
}
