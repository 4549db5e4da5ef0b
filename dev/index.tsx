import { registerRootComponent } from "expo";
import { App } from "@/App";
import { browserServices } from "./preview/browserServices";
import { takeOption } from "./preview/options";
import { loadSampleData } from "./sample-data/loadSampleData";

const sampleName = takeOption("sample");
if (sampleName) loadSampleData(sampleName, browserServices);

registerRootComponent(() => <App services={browserServices} />);
