import { readdirSync } from "node:fs";
import { basename, join } from "node:path";
import type { Page } from "@playwright/test";
import { type AppSetup, openApp } from "./app";

const SCENE_DIRECTORY = join(__dirname, "../scenes");

/** One state of one screen, which is both captured and checked for accessibility. */
export interface Scene extends AppSetup {
  name: string;
  /** Runs after `openApp`. It must resolve only once the state is on screen. */
  open(page: Page): Promise<unknown>;
}

/** Returns the `scenes` of every file in the scene directory, named `<feature>/<name>`. */
export function listScenes(): Scene[] {
  const fileNames = readdirSync(SCENE_DIRECTORY).filter((fileName) => fileName.endsWith(".ts"));
  return fileNames.flatMap((fileName) => {
    const { scenes }: { scenes: Scene[] } = require(join(SCENE_DIRECTORY, fileName));
    return scenes.map((scene) => ({
      ...scene,
      name: `${basename(fileName, ".ts")}/${scene.name}`,
    }));
  });
}

export async function openScene(page: Page, scene: Scene) {
  await openApp(page, scene);
  await scene.open(page);
}
