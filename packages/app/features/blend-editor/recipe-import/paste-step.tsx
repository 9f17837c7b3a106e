import { useStock } from "@dabba/app/data/stock/queries";
import { useIdleTasks } from "@dabba/app/data/use-idle-tasks";
import { importRecipe } from "@dabba/domain/recipe-import/import-recipe";
import type { ImportReview } from "@dabba/domain/recipe-import/review";
import { Button } from "@dabba/ui/elements/button";
import { ScreenFooter, ScreenFormBody } from "@dabba/ui/elements/screen";
import { Text } from "@dabba/ui/elements/text";
import { TextField } from "@dabba/ui/elements/text-field";
import { getStringAsync } from "expo-clipboard";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { useState } from "react";

const EXAMPLE_TEXT = "Chicken curry\nServes 4\n\n2 onions\n1½ tsp cumin\n\nSimmer for 20 minutes.";
const EMPTY_CLIPBOARD_MESSAGE = "Nothing to paste. Copy a recipe first, and allow pasting if asked";

interface PasteStepProps {
  text: string;
  onChangeText: (text: string) => void;
  onParse: (review: ImportReview) => void;
}

export function PasteStep({ text, onChangeText, onParse }: PasteStepProps) {
  const stock = useStock().data ?? [];
  const [error, setError] = useState<string>();
  // The first import builds the parser's tables and regular expressions, which is most of its time.
  useIdleTasks([() => importRecipe(EXAMPLE_TEXT, [])]);

  function parseText(recipeText: string) {
    const result = importRecipe(recipeText, stock);
    if (!result.ok) {
      setError(result.message);
      return;
    }
    onChangeText(recipeText);
    onParse(result.review);
  }

  async function parseClipboard() {
    // iOS also returns an empty string when the user denies the paste permission.
    const clipboardText = await getStringAsync().catch(() => "");
    if (clipboardText.trim() === "") setError(EMPTY_CLIPBOARD_MESSAGE);
    else parseText(clipboardText);
  }

  return (
    <>
      <ScreenFormBody>
        <Text className="text-muted-foreground">
          Copy a recipe from a website, a note or a message. You check every line before it goes
          into the blend.
        </Text>
        <TextField
          label="Recipe text"
          placeholder={EXAMPLE_TEXT}
          value={text}
          error={error}
          multiline
          autoCorrect={false}
          textClassName="h-[200px]"
          onChangeText={(nextText) => {
            setError(undefined);
            onChangeText(nextText);
          }}
        />
      </ScreenFormBody>
      <ScreenFooter>
        {text.trim() === "" ? (
          <Button label="Paste from clipboard" icon={ClipboardPaste} onPress={parseClipboard} />
        ) : (
          <Button label="Read recipe" onPress={() => parseText(text)} />
        )}
      </ScreenFooter>
    </>
  );
}
