import type { Amount } from "../model/amount";
import type { SpicePhase, SpiceUnit } from "../model/recipe";

type SpiceRow = [
  name: string,
  color: string,
  amount: Amount,
  unit: SpiceUnit,
  otherNames: string[],
];

function listGroundNames(...stems: string[]): string[] {
  return stems.flatMap((stem) => [`ground ${stem}`, `${stem} powder`]);
}

function listWholeNames(...stems: string[]): string[] {
  return stems.flatMap((stem) => [stem, `${stem} seeds`]);
}

/** Whole, ground and leaf forms are separate rows. Each phase lists its most common spices first. */
export const SPICE_ROWS_BY_PHASE: Record<SpicePhase, SpiceRow[]> = {
  tempering: [
    ["Cumin seeds", "#8A6A3F", "1", "tsp", ["whole cumin", ...listWholeNames("jeera", "zeera")]],
    ["Mustard seeds", "#54404A", "1/2", "tsp", ["mustard", "black mustard seeds", "rai", "sarson"]],
    ["Green cardamom", "#8DB36B", "3", "piece", ["cardamom", "cardamom pods", "elaichi"]],
    ["Cloves", "#5A3324", "3", "piece", ["clove", "whole cloves", "laung", "lavang"]],
    [
      "Bay leaf",
      "#6C8455",
      "1",
      "piece",
      ["bay leaves", "bayleaf", "dried bay leaves", "tej patta", "tejpatta"],
    ],
    [
      "Cinnamon stick",
      "#96522B",
      "1",
      "piece",
      ["whole cinnamon", "cinnamon bark", "cassia", "cassia bark", "dalchini"],
    ],
    ["Curry leaves", "#3F7A45", "10", "piece", ["curry leaf", "kadi patta", "kari patta"]],
    ["Dried red chilli", "#9E2A22", "2", "piece", ["dried chilli", "dry red chili", "sukhi mirch"]],
    [
      "Asafoetida",
      "#DDBE6C",
      "1",
      "pinch",
      ["hing", "heeng", "asafetida", ...listGroundNames("asafoetida", "hing")],
    ],
    ["Fennel seeds", "#A9B865", "1/2", "tsp", ["fennel", "saunf", "sombu"]],
    ["Fenugreek seeds", "#D08C2E", "1/4", "tsp", ["fenugreek", "methi seeds", "methi dana"]],
    ["Coriander seeds", "#B5955A", "1", "tsp", ["whole coriander", "sabut dhania", "dhania seeds"]],
    ["Black peppercorns", "#47403D", "6", "piece", ["peppercorns", "whole black pepper"]],
    ["Black cardamom", "#5C4A3A", "1", "piece", ["black cardamom pods", "badi elaichi"]],
    ["Star anise", "#7E4428", "1", "piece", ["chakra phool", "badiyan"]],
    ["Nigella seeds", "#434552", "1/2", "tsp", ["nigella", "kalonji", "onion seeds"]],
    ["Ajwain", "#9A8B5A", "1/4", "tsp", ["ajowan", ...listWholeNames("carom")]],
    ["Black cumin", "#5F5246", "1/2", "tsp", ["black cumin seeds", "shahi jeera", "kala jeera"]],
    ["Caraway seeds", "#7D6244", "1/2", "tsp", ["caraway"]],
    ["Yellow mustard seeds", "#D9B44A", "1/2", "tsp", ["white mustard seeds", "peeli sarson"]],
    ["Mace", "#D9793A", "1", "piece", ["mace blade", "javitri"]],
    ["Panch phoron", "#8C8248", "1", "tsp", ["panch puran", "bengali five spice"]],
    ["Sesame seeds", "#D8C49A", "1", "tsp", ["sesame", "til"]],
    ["Poppy seeds", "#BDB49C", "1", "tsp", ["khus khus", "posto"]],
    ["Aniseed", "#9C9468", "1/4", "tsp", listWholeNames("anise")],
    ["Stone flower", "#77796C", "1", "piece", ["dagad phool", "kalpasi"]],
    [
      "Sichuan pepper",
      "#A34A3C",
      "1/2",
      "tsp",
      ["sichuan peppercorns", "szechuan pepper", "timur"],
    ],
  ],
  powder: [
    ["Turmeric", "#F0B01D", "1/2", "tsp", ["haldi", ...listGroundNames("turmeric", "haldi")]],
    ["Cumin", "#A8672F", "1", "tsp", listGroundNames("cumin", "jeera", "zeera")],
    ["Coriander", "#C9A466", "2", "tsp", ["dhania", ...listGroundNames("coriander", "dhania")]],
    [
      "Chilli powder",
      "#CF3F2B",
      "1/2",
      "tsp",
      ["chilli", "chili", "lal mirch", ...listGroundNames("chilli", "chili", "red chilli")],
    ],
    [
      "Kashmiri chilli",
      "#B92F33",
      "1",
      "tsp",
      [
        "kashmiri chili",
        "kashmiri mirch",
        "deggi mirch",
        ...listGroundNames("kashmiri chilli", "kashmiri red chilli"),
      ],
    ],
    ["Paprika", "#DD5F32", "1", "tsp", ["sweet paprika", "paprika powder"]],
    [
      "Black pepper",
      "#575049",
      "1/4",
      "tsp",
      ["pepper", "kali mirch", ...listGroundNames("pepper", "black pepper")],
    ],
    ["Curry powder", "#D69A1F", "1", "tbsp", ["madras curry powder"]],
    [
      "Cayenne",
      "#E0492F",
      "1/4",
      "tsp",
      ["cayenne pepper", ...listGroundNames("cayenne", "cayenne pepper", "red pepper")],
    ],
    ["Cinnamon", "#B0683B", "1/4", "tsp", listGroundNames("cinnamon", "dalchini")],
    ["Ground ginger", "#D6B678", "1/2", "tsp", ["ginger powder", "dried ginger", "sonth"]],
    ["Ground cardamom", "#A3B387", "1/4", "tsp", ["cardamom powder", "elaichi powder"]],
    ["Ground cloves", "#6E4234", "1", "pinch", listGroundNames("clove")],
    ["Ground fenugreek", "#DBA550", "1/4", "tsp", ["fenugreek powder", "methi powder"]],
    ["Ground fennel", "#BCC27E", "1/2", "tsp", ["fennel powder", "saunf powder"]],
    ["Ground mace", "#DE9353", "1", "pinch", ["mace powder", "javitri powder"]],
    ["Nutmeg", "#93623F", "1", "pinch", ["jaiphal", ...listGroundNames("nutmeg")]],
    ["Smoked paprika", "#A93E26", "1", "tsp", ["pimentón"]],
    [
      "Chilli flakes",
      "#C4502E",
      "1/2",
      "tsp",
      ["chili flakes", "crushed chilli", "red pepper flakes", "crushed red pepper"],
    ],
    ["White pepper", "#C9BDA3", "1/4", "tsp", ["safed mirch", ...listGroundNames("white pepper")]],
    ["Mustard powder", "#E0C03E", "1/2", "tsp", ["ground mustard", "dry mustard"]],
    ["Garlic powder", "#DBC9A0", "1/2", "tsp", ["granulated garlic", "garlic granules"]],
    ["Onion powder", "#D4B891", "1/2", "tsp", ["onion granules"]],
    ["Allspice", "#744832", "1/4", "tsp", ["ground allspice"]],
    ["Sambar powder", "#C86A28", "1", "tbsp", ["sambar masala", "sambhar powder"]],
    ["Tandoori masala", "#C2452D", "1", "tbsp", ["tandoori spice", "tandoori powder"]],
    ["Chana masala", "#85502E", "2", "tsp", ["chole masala"]],
    ["Anardana", "#86393C", "1", "tsp", ["pomegranate powder"]],
  ],
  finishing: [
    ["Garam masala", "#6B3A28", "1/2", "tsp", ["garam masala powder"]],
    [
      "Kasuri methi",
      "#5E8C4A",
      "1",
      "tsp",
      ["kasoori methi", "fenugreek leaves", "dried fenugreek leaves", "dried methi leaves"],
    ],
    ["Coriander leaves", "#4F9D55", "1", "tbsp", ["fresh coriander", "cilantro", "hara dhania"]],
    [
      "Amchur",
      "#BFA071",
      "1/2",
      "tsp",
      ["amchoor", ...listGroundNames("amchur", "amchoor", "mango", "dry mango")],
    ],
    ["Chaat masala", "#A6845C", "1/2", "tsp", ["chat masala"]],
    ["Roasted cumin", "#7A4E2A", "1/2", "tsp", ["roasted cumin powder", "bhuna jeera"]],
    ["Saffron", "#E8731A", "1", "pinch", ["kesar", "zafran", "saffron threads", "saffron strands"]],
    ["Dried mint", "#6E9A72", "1/2", "tsp", ["dried mint leaves", "pudina powder"]],
    ["Black salt", "#A58489", "1", "pinch", ["kala namak"]],
  ],
};
