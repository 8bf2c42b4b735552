import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "..");
export const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, "data");
export const AUDIO_DIRECTORY = path.join(PROJECT_DIRECTORY, "assets", "audio");
export const DATABASE_DIRECTORY = path.join(PROJECT_DIRECTORY, "assets", "databases");
export const DATABASE_FILE_NAME = "dictionary.db";
export const DATABASE_PATH = path.join(DATABASE_DIRECTORY, DATABASE_FILE_NAME);
