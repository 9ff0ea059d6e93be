// Keeps a Map, by id, of the companion's `takes` or `recordings`.
export const followRecords = (link, section) => {
    const records = new Map();

    link.on('state', (state) => {
        if (state.replaceLists) {
            records.clear();
        }

        state[section]?.forEach((record) => records.set(record.id, record));
    });

    return records;
};
