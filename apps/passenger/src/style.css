@import './styles/base.css';
@import './styles/ride.css';
@import './styles/map.css';
