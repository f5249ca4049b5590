const UNUSED_COSTING = {
  max_distance: 1,
  max_locations: 1,
  max_matrix_distance: 1,
  max_matrix_location_pairs: 1,
};

export const buildConfig = (tileFolder: string) => ({
  logging: { type: 'std_out', color: false },
  mjolnir: {
    tile_dir: tileFolder,
    // Leaves the other cores to the server, which keeps working during an import.
    concurrency: 2,
    include_bicycle: false,
    include_pedestrian: false,
    // With the admin database on and missing, every road is driven on the left.
    data_processing: { use_admin_db: false },
  },
});

/** Valhalla will not start without each of these settings, also those of services that are never called. */
export const serviceConfig = (tileFolder: string) => ({
  logging: { type: '' },
  mjolnir: { tile_dir: tileFolder, max_cache_size: 250_000_000 },
  loki: {
    actions: ['route', 'sources_to_targets'],
    service_defaults: {
      radius: 0,
      minimum_reachability: 50,
      search_cutoff: 15_000,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
      mvt_max_age: '0',
    },
  },
  // For many places to one, this is several times quicker than the default.
  thor: { source_to_target_algorithm: 'timedistancematrix' },
  meili: {
    mode: 'auto',
    customizable: [],
    grid: { size: 500, cache_size: 1 },
    default: {
      sigma_z: 4,
      gps_accuracy: 5,
      beta: 3,
      max_route_distance_factor: 5,
      max_route_time_factor: 5,
      max_search_radius: 100,
      breakage_distance: 2000,
      interpolation_distance: 10,
      search_radius: 50,
      geometry: false,
      route: true,
      turn_penalty_factor: 0,
    },
  },
  service_limits: {
    auto: {
      max_distance: 5_000_000,
      max_locations: 20,
      max_matrix_distance: 400_000,
      max_matrix_location_pairs: 2500,
    },
    pedestrian: { ...UNUSED_COSTING, min_multimodal_walking_distance: 1, max_multimodal_walking_distance: 1 },
    status: { allow_verbose: false },
    skadi: { max_shape: 1, min_resample: 10 },
    isochrone: {
      max_contours: 1,
      max_time_contour: 1,
      max_distance: 1,
      max_locations: 1,
      max_distance_contour: 1,
    },
    trace: {
      max_distance: 1,
      max_gps_accuracy: 1,
      max_search_radius: 1,
      max_shape: 1,
      max_alternates: 1,
      max_alternates_shape: 1,
    },
    max_exclude_locations: 0,
    max_reachability: 100,
    max_radius: 200,
    max_timedep_distance: 0,
    max_alternates: 0,
    max_exclude_polygons_length: 0,
    max_exclude_polygons_vertices: 0,
  },
});
