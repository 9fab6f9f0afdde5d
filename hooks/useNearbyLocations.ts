import { useQuery } from '@tanstack/react-query';
import { requestLocations } from '@/lib/api/groceryApi';
import { useServices } from './useServices';

export function useNearbyLocations(zip: string) {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: ['locations', zip],
    queryFn: ({ signal }) => requestLocations(httpClient, zip, signal),
  });
}
