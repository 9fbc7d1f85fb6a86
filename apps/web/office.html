<script type="module" src="/src/office/main.tsx"></script>
