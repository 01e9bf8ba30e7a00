import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

const flattenPages = ({ pages }) => pages.flatMap(page => page.items);

// A screen under the top one stops listening, and refetches when it comes back.
const useQueryOptions = ({ name, params, topics = [] }) => ({
    queryKey: [name, params],
    meta: { topics },
    subscribed: useIsFocused(),
});

/** Reads `request(params)`, cached under `name`, and again whenever one of `topics` has news. */
export const useServerRecord = source =>
    useQuery({
        ...useQueryOptions(source),
        queryFn: () => source.request(source.params),
    });

/** The same for a paged list; `data` holds the items of every page loaded so far. */
export const useServerList = source =>
    useInfiniteQuery({
        ...useQueryOptions(source),
        queryFn: ({ pageParam }) =>
            source.request({ ...source.params, cursor: pageParam }),
        initialPageParam: null,
        getNextPageParam: page => page.next,
        select: flattenPages,
    });
